import { screen } from '@testing-library/react-native';

import { launchApp, resumeApp } from '../app/launch-app';
import { buildProState, readStoredHorses } from '../app/stored-state';
import { openTab, pressButton } from '../app/user-actions';
import { buildHorse, buildLogEntry, buildReminder, buildRug } from '../builders';
import { expectRow, JUNO } from './support';

const stored = buildProState({
  horses: [buildHorse({ comfortOffsetC: 0.5 }), JUNO],
  rugs: [buildRug({ fillG: 100 })],
  logEntries: [buildLogEntry({ feedback: 'cold' })],
  reminders: [buildReminder(), buildReminder({ id: 'reminder-2', enabled: false })],
});

it('leaves the oldest horse on Today with its adjustment, and names no rug', async () => {
  await launchApp({ stored, billing: 'lapse' });

  expect(screen.getByText(/^Now · Bramble/)).toBeVisible();
  expect(screen.getByText('Runs 0.5° cold, from your log')).toBeVisible();
  expect(screen.queryByText(/Juno|Navy turnout/)).toBeNull();
});

it('lists the other horses as read-only, and lets the user activate one', async () => {
  await launchApp({ stored, billing: 'lapse', url: '/horses' });
  expect(screen.getByText('Pro has ended.')).toBeVisible();

  await pressButton(/^Juno/);
  expect(screen.getByRole('heading', { name: 'Read-only without Pro' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await pressButton('Make this my active horse');
  await openTab('Today');
  expect(screen.getByText(/^Now · Juno/)).toBeVisible();
});

it('still deletes a read-only horse', async () => {
  await launchApp({ stored, billing: 'lapse', url: '/horse/juno' });

  await pressButton('Delete horse');

  expect(await readStoredHorses()).toMatchObject([{ name: 'Bramble' }]);
});

it('still resets the learned adjustment', async () => {
  await launchApp({ stored, billing: 'lapse', url: '/horse/horse-1' });

  await pressButton('Reset learned adjustment');

  expect(screen.getByText('No adjustment')).toBeVisible();
});

it('cancels notifications on a lapse, and reschedules the enabled ones on restore', async () => {
  const { billing, notificationScheduler } = await launchApp({ stored, url: '/settings' });

  billing.setMode('lapse');
  await resumeApp();
  expect(await notificationScheduler.listScheduled()).toEqual([]);

  billing.setMode('success');
  await pressButton('Restore purchase');
  expect(await notificationScheduler.listScheduled()).toMatchObject([{ id: 'reminder-1' }]);
});

it('has every horse, rug and log entry after a restore', async () => {
  const { billing } = await launchApp({ stored, billing: 'lapse', url: '/log' });

  billing.setMode('success');
  await pressButton('See Withers Pro');
  await pressButton('Restore purchase');

  expect(screen.getByRole('button', { name: /Too cold/ })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Juno/ })).toBeVisible();
  await openTab('Settings');
  expectRow('Wardrobe', '1 rug');
});

it('keeps Pro and offers a retry when the entitlement check fails', async () => {
  const device = await launchApp({ stored, billing: 'offline', url: '/settings' });
  expect(screen.getByText('Active on this phone')).toBeVisible();
  expect(await device.notificationScheduler.listScheduled()).toHaveLength(1);

  device.billing.setMode('success');
  await pressButton('Try again');

  expect(screen.queryByText(/^The store couldn’t be reached/)).toBeNull();
});
