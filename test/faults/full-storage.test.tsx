import { screen } from '@testing-library/react-native';

import { settingsStore } from '@/features/preferences/data/settings-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { readStore } from '@/infrastructure/storage/store';

import { launchApp, relaunchApp, resumeApp } from '../app/launch-app';
import { buildFreeState, buildLiveReading, readStoredHorses } from '../app/stored-state';
import {
  fillField,
  fillHorseForm,
  openTab,
  pressButton,
  pullToRefresh,
  selectOption,
  isSwitchOn,
  setSwitch,
} from '../app/user-actions';
import { buildForecast, buildHours } from '../weather-builders';
import { FORM_CASES, queryFormHeading } from './form-cases';
import { fillPlaceForm, openHorse, openReminders, openRug } from './navigation-actions';
import { BRAMBLE_LOG_STORE, POPULATED_STATE } from './populated-state';
import { readRawEntries, rejectWrites, restoreStorage } from './storage-faults';

const WRITE_FAILED = /That couldn’t be saved/;

afterEach(restoreStorage);

it.each(FORM_CASES)('"$title" keeps its input, and a retry saves it once', async (form) => {
  await launchApp({ stored: POPULATED_STATE });
  await form.openForm();
  await form.fillForm();
  rejectWrites();

  await pressButton('Save');
  expect(screen.getByText(WRITE_FAILED)).toBeVisible();
  expect(form.queryInput()).toBeVisible();
  expect(await form.countSavedRecords()).toBe(0);

  restoreStorage();
  await pressButton('Save');
  expect(queryFormHeading(form.title)).toBeNull();
  expect(await form.countSavedRecords()).toBe(1);
});

describe('when only the second write fails, a retry completes', () => {
  async function pressWithFailureThenRetry(name: string): Promise<void> {
    rejectWrites({ allowedWriteCount: 1 });
    await pressButton(name);
    expect(screen.getByText(WRITE_FAILED)).toBeVisible();
    restoreStorage();
    await pressButton(name);
  }

  beforeEach(() => launchApp({ stored: POPULATED_STATE }));

  it('a new log entry, which counts once', async () => {
    await pressButton('Log');
    await selectOption('Too cold');

    await pressWithFailureThenRetry('Save');

    expect(await readStore(BRAMBLE_LOG_STORE)).toHaveLength(2);
    expect((await readStoredHorses())[0]).toMatchObject({ comfortOffsetC: 1 });
  });

  it('the deletion of a log entry', async () => {
    await openTab('Log');
    await pressButton(/Light, 100 g/);

    await pressWithFailureThenRetry('Delete entry');

    expect(await readStore(BRAMBLE_LOG_STORE)).toEqual([]);
    expect((await readStoredHorses())[0]).toMatchObject({ comfortOffsetC: 0 });
  });

  it('an edit of a worn rug', async () => {
    await openRug('Navy turnout');
    await fillField('Fill', '350');

    await pressWithFailureThenRetry('Save');

    expect(await readStore(rugsStore)).toMatchObject([{ fillG: 350 }]);
    expect((await readStoredHorses())[0]).toMatchObject({ currentRugWeightG: 350 });
  });

  it('the deletion of a worn rug', async () => {
    await openRug('Navy turnout');

    await pressWithFailureThenRetry('Delete rug');

    expect(await readStore(rugsStore)).toEqual([]);
    expect((await readStoredHorses())[0]).toMatchObject({
      currentRugId: null,
      currentRugWeightG: 200,
    });
  });

  it('a change of location, with weather for the new one', async () => {
    await pressButton(/^Location:/);
    await fillPlaceForm();

    await pressWithFailureThenRetry('Save');

    expect(screen.getByRole('button', { name: 'Location: Hill Farm' })).toBeVisible();
    expect(screen.getByText('Live · updated 07:00')).toBeVisible();
  });
});

describe('a one-tap action', () => {
  it.each([
    {
      action: 'picking a rug',
      openScreen: () => pressButton('I changed the rug'),
      runAction: () => pressButton('Light, 100 g'),
    },
    {
      action: 'Done in the yard list',
      openScreen: () => openTab('Horses'),
      runAction: () => pressButton('Done for Juno'),
    },
    {
      action: 'Undo',
      async openScreen() {
        await openTab('Horses');
        await pressButton('Done for Juno');
      },
      runAction: () => pressButton('Undo'),
    },
    {
      action: 'deleting a horse',
      openScreen: () => openTab('Horses'),
      runAction: () => pressButton('Delete Juno'),
    },
    {
      action: 'resetting the offset',
      openScreen: () => openHorse('Bramble'),
      runAction: () => pressButton('Reset learned adjustment'),
    },
    {
      action: 'changing a unit',
      openScreen: () => openTab('Settings'),
      runAction: () => selectOption('°F'),
    },
  ])('reports the failure of $action and changes nothing', async ({ openScreen, runAction }) => {
    await launchApp({ stored: POPULATED_STATE });
    await openScreen();
    const entries = await readRawEntries();
    rejectWrites();

    await runAction();

    expect(screen.getByText(WRITE_FAILED)).toBeVisible();
    expect(await readRawEntries()).toEqual(entries);
  });

  it('leaves a reminder on and scheduled when disabling it fails', async () => {
    const { notificationScheduler } = await launchApp({ stored: POPULATED_STATE });
    await openReminders();
    rejectWrites();

    await setSwitch(/^Reminder .*Bramble$/, false);

    expect(screen.getByText(WRITE_FAILED)).toBeVisible();
    expect(isSwitchOn(/^Reminder .*Bramble$/)).toBe(true);
    expect(await notificationScheduler.listScheduled()).toHaveLength(2);
  });

  it('keeps the stale warning when selecting the saved forecast fails', async () => {
    const fetchedAt = '2025-01-10T01:00:00Z';
    const stored = buildFreeState({
      readings: { live: buildLiveReading({ fetchedAt }) },
      forecast: buildForecast({ fetchedAt, hours: buildHours(fetchedAt, 24) }),
    });
    await launchApp({ stored, isOnline: false });
    rejectWrites();

    await pressButton('Use saved forecast');

    expect(screen.getByText(WRITE_FAILED)).toBeVisible();
    expect(screen.getByText('Weather may be out of date')).toBeVisible();
  });
});

it('the last step of onboarding reports the failure and can be retried', async () => {
  await launchApp();
  await pressButton('Add my horse');
  await fillHorseForm();
  await pressButton('Save');
  rejectWrites();

  await pressButton('Use my location');
  expect(screen.getByText(WRITE_FAILED)).toBeVisible();

  restoreStorage();
  await pressButton('Use my location');
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('a purchase that could not be stored is unlocked on the next foreground', async () => {
  await launchApp({ stored: buildFreeState(), url: '/paywall' });
  rejectWrites();
  await pressButton(/^Buy/);

  restoreStorage();
  await resumeApp();

  expect(await readStore(settingsStore)).toMatchObject({ isPro: true });
});

it('Delete all data reports the failure, keeps everything and can be retried', async () => {
  const { notificationScheduler } = await launchApp({ stored: POPULATED_STATE });
  await openTab('Settings');
  const entries = await readRawEntries();
  rejectWrites();

  await pressButton('Delete all data');
  expect(screen.getByText(/Your data couldn’t be deleted/)).toBeVisible();
  expect(await readRawEntries()).toEqual(entries);
  expect(await notificationScheduler.listScheduled()).toHaveLength(2);

  restoreStorage();
  await pressButton('Delete all data');
  expect(screen.getByRole('button', { name: 'Add my horse' })).toBeVisible();
});

describe('a fetch', () => {
  it.each([0, 1])('keeps the previous reading after %i writes', async (allowedWriteCount) => {
    const { weatherSource } = await launchApp({ stored: POPULATED_STATE });
    weatherSource.setCurrent({ tempC: 9 });
    rejectWrites({ allowedWriteCount });

    await pullToRefresh();

    expect(screen.getByText(/^Couldn’t save the weather\. As of 07:00/)).toBeVisible();
    expect(screen.getByLabelText('Air: 4°')).toBeVisible();
  });

  it('succeeds on Try again once there is space', async () => {
    await launchApp({ stored: buildFreeState(), isOnline: false });
    rejectWrites();
    await relaunchApp();
    expect(screen.getByText('Couldn’t save the weather')).toBeVisible();

    restoreStorage();
    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
  });
});
