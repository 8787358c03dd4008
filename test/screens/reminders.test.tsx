import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { applyChange, launchApp, resumeApp } from '../app/launch-app';
import { buildProState } from '../app/stored-state';
import { openTab, pickDateTime, pressButton, selectOption, setSwitch } from '../app/user-actions';
import { buildReminder } from '../builders';
import { BRAMBLE, expectRow, JUNO } from './support';

const url = '/settings/reminders';
const horses = [BRAMBLE, JUNO];
const stored = buildProState({ horses, reminders: [buildReminder()] });

it('adds a daily reminder for a horse and shows when it is next due', async () => {
  const { notificationScheduler } = await launchApp({ stored: buildProState({ horses }), url });

  await pressButton('Add reminder');
  await pickDateTime('Time', '2025-01-10T06:30');
  await selectOption(/^Check/);
  await selectOption('Juno');
  await pressButton('Save');

  expectRow('06:30', 'Check · Juno', 'Next: tomorrow 06:30');
  expect(await notificationScheduler.listScheduled()).toMatchObject([
    { title: 'Juno', hour: 6, minute: 30 },
  ]);
});

it('replaces the notification when a reminder is edited', async () => {
  const { notificationScheduler } = await launchApp({ stored, url });

  await pressButton(/^17:00/);
  await pickDateTime('Time', '2025-01-10T18:15');
  await pressButton('Save');

  expect(screen.getByText('Next: today 18:15')).toBeVisible();
  expect(await notificationScheduler.listScheduled()).toMatchObject([{ hour: 18, minute: 15 }]);
});

it('cancels and reschedules with the switch', async () => {
  const { notificationScheduler } = await launchApp({ stored, url });

  await setSwitch(/^Reminder at 17:00/, false);
  expect(screen.getByText('Off')).toBeVisible();
  expect(await notificationScheduler.listScheduled()).toEqual([]);

  await setSwitch(/^Reminder at 17:00/, true);
  expect(await notificationScheduler.listScheduled()).toHaveLength(1);
});

it('cancels the notification when a reminder is deleted', async () => {
  const { notificationScheduler, showConfirmation } = await launchApp({ stored, url });

  await pressButton(/^17:00/);
  await pressButton('Delete reminder');

  expect(showConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeVisible();
  expect(await notificationScheduler.listScheduled()).toEqual([]);
});

it('prompts for permission, and after a refusal opens the phone settings', async () => {
  await launchApp({ stored: buildProState(), allowsNotifications: false, url });

  await pressButton('Allow notifications');
  expect(screen.getByText('Notifications are off.')).toBeVisible();

  await pressButton('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('removes the banner and schedules once permission is granted in the settings', async () => {
  const { notificationScheduler } = await launchApp({ stored, allowsNotifications: false, url });
  expect(screen.getByText('Notifications are off.')).toBeVisible();

  notificationScheduler.setPermission(true);
  await resumeApp();

  expect(screen.queryByText('Notifications are off.')).toBeNull();
  expect(await notificationScheduler.listScheduled()).toHaveLength(1);
});

it('mentions late delivery only on Android', async () => {
  await launchApp({ stored, url });

  const hints = screen.queryAllByText(/^Android may deliver reminders/);
  expect(hints).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

it('opens a tapped notification’s horse on Today from the Settings stack', async () => {
  const { notificationScheduler } = await launchApp({ stored });
  await openTab('Settings');
  await pressButton(/^Reminders/);

  await applyChange(() => notificationScheduler.simulateTap(JUNO.id));

  expect(screen.getByText(/^Now · Juno/)).toBeVisible();
});

it('opens a tapped notification’s horse on Today and closes an open modal', async () => {
  const { notificationScheduler } = await launchApp({ stored, url });
  await pressButton('Add reminder');

  await applyChange(() => notificationScheduler.simulateTap(JUNO.id));

  expect(screen.getByText(/^Now · Juno/)).toBeVisible();
  expect(screen.queryByText('New reminder', { includeHiddenElements: true })).toBeNull();
});
