import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getLogStore } from '@/features/log/data/log-store';
import { settingsStore } from '@/features/preferences/data/settings-store';
import { rugsStore } from '@/features/wardrobe/data/rugs-store';
import { readStore } from '@/infrastructure/storage/store';

import { applyChange, launchApp, relaunchApp, type Device } from '../app/launch-app';
import { readStoredHorses } from '../app/stored-state';
import { fillField, openTab, pressButton, selectOption } from '../app/user-actions';
import { fillPlaceForm, openHorse, openRug, openWardrobe } from './navigation-actions';
import { BRAMBLE, BRAMBLE_LOG_STORE, JUNO, POPULATED_STATE } from './populated-state';
import { blockWrites, restoreStorage } from './storage-faults';

type Operation = Readonly<{
  prepareForm: () => Promise<void>;
  buttonName: string;
  /** Runs after an offline relaunch. Asserts consistency and resolves to the state it found. */
  verifyRelaunch: (device: Device) => Promise<'unchanged' | 'applied'>;
}>;

/** Stops the app after 0, 1, 2… writes of the operation, until one run is not interrupted. */
async function runWithEveryStopPoint(operation: Operation): Promise<string[]> {
  const outcomes: string[] = [];
  let wasInterrupted = true;
  for (let writeCount = 0; wasInterrupted; writeCount += 1) {
    await AsyncStorage.clear();
    const device = await launchApp({ stored: POPULATED_STATE });
    await operation.prepareForm();
    await applyChange(() => device.connectivity.setOnline(false));

    const writes = blockWrites(writeCount);
    await pressButton(operation.buttonName);
    wasInterrupted = writes.hasBlockedWrite;
    restoreStorage();

    await relaunchApp({ device });
    outcomes.push(await operation.verifyRelaunch(device));
    screen.unmount();
  }
  return outcomes;
}

/** At least one stop point lies between two writes, and no later one reverts the operation. */
function expectOneTransition(outcomes: readonly string[]): void {
  expect(outcomes.length).toBeGreaterThan(2);
  expect(outcomes.join(' ')).toMatch(/^(unchanged )+applied( applied)*$/);
}

afterEach(restoreStorage);

it('a horse is either deleted with its reminder and assignment, or intact', async () => {
  const outcomes = await runWithEveryStopPoint({
    prepareForm: () => openHorse('Bramble'),
    buttonName: 'Delete horse',
    async verifyRelaunch({ notificationScheduler }) {
      const horses = await readStoredHorses();
      const scheduled = await notificationScheduler.listScheduled();
      expect(scheduled.map(({ title }) => title)).toEqual(horses.map(({ name }) => name));
      expect(await readStore(getLogStore(JUNO.id))).toHaveLength(1);
      await openTab('Settings');

      if (horses.length === 2) {
        expect(horses).toEqual([BRAMBLE, JUNO]);
        expect(await readStore(BRAMBLE_LOG_STORE)).toHaveLength(1);
        expect(await readStore(rugsStore)).toEqual(POPULATED_STATE.rugs);
        return 'unchanged';
      }
      expect(horses).toEqual([JUNO]);
      expect(screen.getByText('1 reminder')).toBeVisible();
      await openWardrobe();
      expect(screen.getByText('Any horse')).toBeVisible();
      return 'applied';
    },
  });

  expectOneTransition(outcomes);
});

it('the next deletion removes the log that an interrupted deletion left', async () => {
  await launchApp({ stored: POPULATED_STATE, url: '/horses' });
  blockWrites(1);
  await pressButton('Delete Bramble');
  restoreStorage();
  await relaunchApp({ url: '/horses' });

  await pressButton('Delete Juno');

  expect(await AsyncStorage.getItem(BRAMBLE_LOG_STORE.key)).toBeNull();
});

it('the wearer of a rug being deleted keeps the weight and refers to no missing rug', async () => {
  const outcomes = await runWithEveryStopPoint({
    prepareForm: () => openRug('Navy turnout'),
    buttonName: 'Delete rug',
    async verifyRelaunch() {
      const [wearer] = await readStoredHorses();
      const rugIds = (await readStore(rugsStore)).map(({ id }) => id);
      expect(wearer?.currentRugWeightG).toBe(200);
      expect([null, ...rugIds]).toContain(wearer?.currentRugId);
      expect(screen.getByText(/Bramble · Wearing (Navy turnout|200 g)/)).toBeVisible();
      return rugIds.length === 1 ? 'unchanged' : 'applied';
    },
  });

  expectOneTransition(outcomes);
});

it('the verdict uses the stored fill of a worn rug being edited', async () => {
  const outcomes = await runWithEveryStopPoint({
    async prepareForm() {
      await openRug('Navy turnout');
      await fillField('Fill', '400');
    },
    buttonName: 'Save',
    async verifyRelaunch() {
      const [rug] = await readStore(rugsStore);
      // The target is 100 g, so the worn rug is the closest owned at 200 g and no match at 400 g.
      const action = rug?.fillG === 200 ? 'Leave it on' : 'Change the rug';
      expect(screen.getByRole('heading', { name: action })).toBeVisible();
      expect(screen.getByText(/Bramble · Wearing Navy turnout/)).toBeVisible();
      return rug?.fillG === 200 ? 'unchanged' : 'applied';
    },
  });

  expectOneTransition(outcomes);
});

it('the offset agrees with the log once it is opened after saving an entry', async () => {
  const outcomes = await runWithEveryStopPoint({
    async prepareForm() {
      await pressButton('Log');
      await selectOption('Too cold');
    },
    buttonName: 'Save',
    async verifyRelaunch() {
      await openTab('Log');
      const entryCount = (await readStore(BRAMBLE_LOG_STORE)).length;
      expect(screen.getByText(`Bramble runs ${entryCount * 0.5}° cold`)).toBeVisible();
      expect((await readStoredHorses())[0]?.comfortOffsetC).toBe(entryCount * 0.5);
      return entryCount === 1 ? 'unchanged' : 'applied';
    },
  });

  expectOneTransition(outcomes);
});

it('a new location never shows the weather of the previous one', async () => {
  const outcomes = await runWithEveryStopPoint({
    async prepareForm() {
      await pressButton(/^Location:/);
      await fillPlaceForm();
    },
    buttonName: 'Save',
    async verifyRelaunch() {
      if ((await readStore(settingsStore)).locationMode === 'gps') {
        expect(screen.getByText('Live · updated 07:00')).toBeVisible();
        return 'unchanged';
      }
      expect(screen.getByRole('button', { name: 'Location: Hill Farm' })).toBeVisible();
      expect(screen.queryByText(/^Live/)).toBeNull();
      await openTab('Forecast');
      expect(screen.queryByRole('button', { name: /Day: / })).toBeNull();
      return 'applied';
    },
  });

  expectOneTransition(outcomes);
});
