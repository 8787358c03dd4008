import { screen } from '@testing-library/react-native';

import { remindersStore } from '@/features/reminders/data/reminders-store';
import { readStore } from '@/infrastructure/storage/store';

import { launchApp, resumeApp, type Device } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { pressButton } from '../app/user-actions';
import { fillPlaceForm, openReminders } from './navigation-actions';
import { POPULATED_STATE } from './populated-state';

const LOCATION_DENIED = 'Location isn’t allowed.';
const NOTIFICATIONS_DENIED = 'Notifications are off.';

let device: Device;

describe('location permission revoked in the background', () => {
  const RESUME_TIME = '2025-01-10T08:00:00Z';

  beforeEach(async () => {
    device = await launchApp({ stored: buildFreeState() });
    device.locationProvider.setMode('denied');
    device.weatherSource.setCurrent({ fetchedAt: RESUME_TIME });
    await resumeApp({ time: RESUME_TIME });
  });

  it('keeps the verdict and explains why it is not updated', () => {
    expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
    expect(screen.getByText(`${LOCATION_DENIED} As of 07:00.`)).toBeVisible();
  });

  it('sends no request for the last known position', () => {
    expect(device.weatherSource.currentRequests).toHaveLength(1);
  });

  it('can be replaced by a fixed place', async () => {
    await pressButton('Choose a place');
    await fillPlaceForm();
    await pressButton('Save');

    expect(screen.getByText('Live · updated 08:00')).toBeVisible();
  });

  it('fetches as soon as it is granted again', async () => {
    device.locationProvider.setMode('granted');

    await resumeApp();

    expect(screen.getByText('Live · updated 08:00')).toBeVisible();
    expect(screen.queryByText(LOCATION_DENIED)).toBeNull();
  });
});

describe('notification permission revoked in the background', () => {
  beforeEach(async () => {
    device = await launchApp({ stored: POPULATED_STATE });
    await openReminders();
    device.notificationScheduler.setPermission(false);
    await resumeApp();
  });

  it('keeps the reminders enabled and links to the system settings', async () => {
    expect(screen.getByText(NOTIFICATIONS_DENIED)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
    expect(await readStore(remindersStore)).toEqual(POPULATED_STATE.reminders);
  });

  it('schedules a reminder added meanwhile as soon as it is granted again', async () => {
    await pressButton('Add reminder');
    await pressButton('Save');
    device.notificationScheduler.setPermission(true);

    await resumeApp();

    expect(screen.queryByText(NOTIFICATIONS_DENIED)).toBeNull();
    expect(await device.notificationScheduler.listScheduled()).toHaveLength(3);
  });
});
