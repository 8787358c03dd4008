import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { horsesStore } from '@/features/horses/data/horses-store';
import { settingsStore } from '@/features/preferences/data/settings-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { forecastStore, readingsStore } from '@/features/weather/data/weather-stores';
import { readStore } from '@/infrastructure/storage/store';
import { createStorageEntries } from '@dev/scenarios/storage-entries';

import { launchApp, relaunchApp, resumeApp } from '../app/launch-app';
import { readStoredHorses } from '../app/stored-state';
import { fillHorseForm, openTab, pressButton, selectOption } from '../app/user-actions';
import { openReminders, openWardrobe } from './navigation-actions';
import { BRAMBLE, BRAMBLE_LOG_STORE, JUNO, POPULATED_STATE } from './populated-state';
import { readRawEntries, rejectReads, rejectWrites, restoreStorage } from './storage-faults';

function corruptValue(key: string): Promise<void> {
  return AsyncStorage.setItem(key, '{"schemaVersion":1,"data":[{"id":');
}

async function incrementSchemaVersion(key: string): Promise<void> {
  const value = JSON.parse(String(await AsyncStorage.getItem(key)));
  value.schemaVersion += 1;
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

const FAULTS = [
  {
    fault: 'unreadable',
    cause: /didn’t hand over/,
    injectFault: (key: string) => rejectReads(key),
  },
  { fault: 'truncated JSON', cause: /looks damaged/, injectFault: corruptValue },
  {
    fault: 'of the wrong shape',
    cause: /looks damaged/,
    injectFault: (key: string) => AsyncStorage.setItem(key, '{"schemaVersion":1,"data":[7]}'),
  },
  { fault: 'of a newer version', cause: /newer version/, injectFault: incrementSchemaVersion },
];

const RECORD_KEYS = [
  { key: settingsStore.key, subject: 'your settings' },
  { key: horsesStore.key, subject: 'your horses' },
  { key: rugsStore.key, subject: 'your wardrobe' },
  { key: remindersStore.key, subject: 'your reminders' },
  { key: BRAMBLE_LOG_STORE.key, subject: 'this log' },
];

/** The Log tab loads every key. Offline with no store, a launch has nothing of its own to write. */
const READ_ONLY_LAUNCH = { url: '/log', isOnline: false, billing: 'offline' } as const;

beforeEach(() => AsyncStorage.multiSet(createStorageEntries(POPULATED_STATE)));
afterEach(restoreStorage);

describe.each(RECORD_KEYS)('$key', ({ key, subject }) => {
  it.each(FAULTS)('is reported and not overwritten when $fault', async ({ cause, injectFault }) => {
    await injectFault(key);
    const entries = await readRawEntries();

    await launchApp({ url: '/log' });
    await pressButton('Try again');
    await resumeApp();

    expect(screen.getByText(`Couldn’t open ${subject}`)).toBeVisible();
    expect(screen.getByText(cause)).toBeVisible();
    expect((await readRawEntries())[key]).toBe(entries[key]);
    expect((await readRawEntries())[horsesStore.key]).toBe(entries[horsesStore.key]);
  });

  it('opens on Try again once it is readable', async () => {
    const entries = await readRawEntries();
    rejectReads(key);
    await launchApp(READ_ONLY_LAUNCH);

    restoreStorage();
    await pressButton('Try again');

    expect(screen.getByText('Bramble runs 0.5° cold')).toBeVisible();
    expect(await readRawEntries()).toEqual(entries);
  });

  it('is the only key that Start again erases', async () => {
    await corruptValue(key);
    const otherKeys = Object.keys(await readRawEntries()).filter((other) => other !== key);
    const { showConfirmation } = await launchApp(READ_ONLY_LAUNCH);

    await pressButton('Start again');

    expect(showConfirmation.mock.calls).toMatchObject([
      [{ title: `Erase ${subject} and start again?` }],
    ]);
    expect(Object.keys(await readRawEntries())).toEqual(otherKeys);
  });
});

describe('Start again', () => {
  it('erases nothing when the confirmation is declined', async () => {
    await corruptValue(horsesStore.key);
    const entries = await readRawEntries();
    const { showConfirmation } = await launchApp();
    showConfirmation.mockResolvedValue(false);

    await pressButton('Start again');

    expect(await readRawEntries()).toEqual(entries);
  });

  it('reports a failed removal', async () => {
    await corruptValue(horsesStore.key);
    await launchApp();
    rejectWrites();

    await pressButton('Start again');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  });

  it('on the settings resumes onboarding with the horses and Pro', async () => {
    await corruptValue(settingsStore.key);
    await launchApp();

    await pressButton('Start again');
    await pressButton('Use my location');

    expect(screen.getByText(/Bramble · Wearing Navy turnout/)).toBeVisible();
  });

  it('on the horses lets a new horse use the existing wardrobe', async () => {
    await corruptValue(horsesStore.key);
    await launchApp();

    await pressButton('Start again');
    await pressButton('Add horse');
    await fillHorseForm({ name: 'Fudge' });
    await pressButton('Save');

    expect(screen.getByText('Navy turnout · Medium, 200 g')).toBeVisible();
  });

  it('on the wardrobe keeps the weight that a horse wears', async () => {
    await corruptValue(rugsStore.key);
    await launchApp();

    await pressButton('Start again');

    expect(screen.getByText(/Bramble · Wearing 200 g/)).toBeVisible();
    await openWardrobe();
    expect(screen.getByText('No rugs yet')).toBeVisible();
  });

  it('on the reminders cancels their notifications', async () => {
    const device = await launchApp();
    await corruptValue(remindersStore.key);
    await relaunchApp({ device });
    expect(await device.notificationScheduler.listScheduled()).toHaveLength(2);

    await pressButton('Start again');
    await openReminders();

    expect(screen.getByText('No reminders yet')).toBeVisible();
    expect(await device.notificationScheduler.listScheduled()).toEqual([]);
  });

  it('on a log lets the next entry be saved', async () => {
    await corruptValue(BRAMBLE_LOG_STORE.key);
    await launchApp();

    await pressButton('Log');
    await pressButton('Start again');
    await selectOption('Fine');
    await pressButton('Save');

    expect(await readStore(BRAMBLE_LOG_STORE)).toMatchObject([{ feedback: 'fine' }]);
  });
});

describe('a corrupt log', () => {
  beforeEach(() => corruptValue(BRAMBLE_LOG_STORE.key));

  it('does not affect the log of another horse', async () => {
    await launchApp({ url: '/log' });

    await selectOption(/^Juno/);

    expect(screen.getByRole('button', { name: /Light, 100 g/ })).toBeVisible();
  });

  it('is deleted with its horse', async () => {
    await launchApp({ url: '/log' });

    await openTab('Horses');
    await pressButton('Delete Bramble');

    expect(await readStoredHorses()).toEqual([JUNO]);
    expect(await AsyncStorage.getItem(BRAMBLE_LOG_STORE.key)).toBeNull();
  });
});

describe('two failing keys', () => {
  it('both open on one Try again', async () => {
    rejectReads(horsesStore.key, rugsStore.key);
    await launchApp();

    restoreStorage();
    await pressButton('Try again');

    expect(screen.getByText(/Bramble · Wearing Navy turnout/)).toBeVisible();
  });

  it('are erased one at a time', async () => {
    await corruptValue(rugsStore.key);
    await corruptValue(remindersStore.key);
    await launchApp();

    await pressButton('Start again');
    expect(screen.getByText('Couldn’t open your reminders')).toBeVisible();
    expect(await AsyncStorage.getItem(remindersStore.key)).not.toBeNull();

    await pressButton('Start again');
    expect(screen.getByRole('button', { name: 'I changed the rug' })).toBeVisible();
    expect(await readStoredHorses()).toEqual([BRAMBLE, JUNO]);
  });
});

describe.each([readingsStore.key, forecastStore.key])('the cache %s', (key) => {
  it.each(FAULTS)('is dropped and fetched again when $fault', async ({ injectFault }) => {
    await injectFault(key);

    await launchApp();

    expect(screen.getByText('Live · updated 07:00')).toBeVisible();
    restoreStorage();
    expect((await readStore(readingsStore)).live).toMatchObject({ tempC: 4 });
    expect((await readStore(forecastStore))?.days).toHaveLength(7);
  });
});
