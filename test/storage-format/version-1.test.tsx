import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { horsesStore } from '@/features/horses/data/horses-store';
import { getLogStore } from '@/features/log/data/log-store';
import { settingsStore } from '@/features/preferences/data/settings-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { forecastStore, readingsStore } from '@/features/weather/data/weather-stores';
import { readStore, serializeValue, type Store } from '@/infrastructure/storage/store';

import { listForecastRows } from '../app/forecast-rows';
import { launchApp } from '../app/launch-app';
import { pressButton } from '../app/user-actions';
// Installed apps hold data in this format. A schema change needs a migration, not an edit here.
import fixture from './version-1.json';

const storedValues: Record<string, { data: unknown }> = fixture;

const STORES: readonly Store<unknown>[] = [
  settingsStore,
  horsesStore,
  rugsStore,
  remindersStore,
  getLogStore('horse-1'),
  readingsStore,
  forecastStore,
];

/** Neither the forecast service nor the store can replace what the fixture holds. */
function launchOffline(url: string, time?: string) {
  return launchApp({ url, time, isOnline: false, billing: 'offline' });
}

beforeEach(() =>
  AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
);

describe.each(STORES)('$key', (store) => {
  it('is read without dropping a field', async () => {
    expect(await readStore(store)).toEqual(storedValues[store.key]?.data);
  });

  it('is written in the same format', async () => {
    const text = serializeValue(store, await readStore(store));

    expect(JSON.parse(text)).toEqual(storedValues[store.key]);
  });
});

describe('the app', () => {
  it('shows the horse and what it wears', async () => {
    await launchOffline('/');

    expect(screen.getByText('Now · Bramble · Wearing Teal turnout since 06:15')).toBeVisible();
    expect(screen.getByText('Chosen to last until 17:00')).toBeVisible();
  });

  it('shows the profile of the horse', async () => {
    await launchOffline('/horse/horse-1');

    expect(screen.getByLabelText('Age')).toHaveDisplayValue('14');
    expect(screen.getByLabelText('Condition')).toHaveDisplayValue('6');
    for (const name of ['Hunter', /^Cob/, /^Trees/, 'Dun']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  it('shows the rug', async () => {
    await launchOffline('/settings/wardrobe');

    expect(screen.getByText('Teal turnout')).toBeVisible();
    expect(screen.getByText('220 g · Waterproof · Neck cover')).toBeVisible();
    expect(screen.getByText('On Bramble')).toBeVisible();
  });

  it('shows the log entry and the offset learned from it', async () => {
    await launchOffline('/log');

    const row = screen.getByRole('button', { name: 'Teal turnout' });
    expect(row).toHaveTextContent(/felt like 23°.*Too cold/);
    expect(screen.getByText('Bramble runs 0.9° cold')).toBeVisible();
  });

  it('shows and schedules the reminder', async () => {
    const { notificationScheduler } = await launchOffline('/settings/reminders');

    expect(screen.getByText('Check · Bramble')).toBeVisible();
    expect(screen.getByText('Next: today 17:30')).toBeVisible();
    expect(await notificationScheduler.listScheduled()).toMatchObject([
      { id: 'reminder-1', hour: 17, minute: 30 },
    ]);
  });

  it('shows the settings', async () => {
    await launchOffline('/settings');

    expect(screen.getByText('Hill Farm')).toBeVisible();
    expect(screen.getByText('Active on this phone')).toBeVisible();
    for (const name of ['°F', 'mph', 'Blanket']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  it('shows the manual reading', async () => {
    await launchOffline('/');

    expect(screen.getByText('Manual · updated 06:30')).toBeVisible();
    expect(screen.getByLabelText('Air: 32°')).toBeVisible();
  });

  it('shows the live reading once the manual one is cleared', async () => {
    await launchOffline('/manual-weather');

    await pressButton('Clear manual weather');

    expect(screen.getByText('Live · updated 06:00')).toBeVisible();
    expect(screen.getByLabelText('Air: 41°')).toBeVisible();
  });

  it('shows the forecast day', async () => {
    await launchOffline('/forecast');

    expect(listForecastRows()[0]).toMatch(/^Today .*32° to 50°/);
  });

  it('shows the forecast hour once the readings are stale', async () => {
    await launchOffline('/', '2025-01-10T11:30:00Z');

    await pressButton('Use saved forecast');

    expect(screen.getByLabelText('Air: 50°')).toBeVisible();
  });
});
