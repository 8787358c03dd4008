import { fireEvent, screen } from '@testing-library/react-native';

import { settingsStore } from '@/features/preferences/data/settings-store';
import { remindersStore } from '@/features/reminders/data/reminders-store';
import { readStore } from '@/infrastructure/storage/store';
import { SLOW_BILLING_MS } from '@dev/stand-ins/fake-billing';

import { advanceTime, applyChange, launchApp } from '../app/launch-app';
import { buildFreeState, readStoredHorses } from '../app/stored-state';
import { fillField, openTab, pressButton, selectOption, setSwitch } from '../app/user-actions';
import { FORM_CASES, queryFormHeading } from './form-cases';
import { openHorse, openReminders, openRug } from './navigation-actions';
import { POPULATED_STATE } from './populated-state';
import { delayWrites, restoreStorage } from './storage-faults';

const WRITE_DELAY_MS = 500;

/** Both presses arrive before the next render. */
function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  return applyChange(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

function finishDelayedWrites(): Promise<void> {
  return advanceTime(4 * WRITE_DELAY_MS);
}

afterEach(restoreStorage);

describe('a second edit while the first is being written', () => {
  it('keeps both changes to the settings', async () => {
    await launchApp({ stored: POPULATED_STATE, url: '/settings' });
    delayWrites(WRITE_DELAY_MS);

    await selectOption('°F');
    await selectOption('mph');
    await finishDelayedWrites();

    expect(await readStore(settingsStore)).toMatchObject({
      tempUnit: 'fahrenheit',
      windUnit: 'mph',
    });
  });

  it('keeps both changes to one horse', async () => {
    await launchApp({ stored: POPULATED_STATE });
    await openHorse('Bramble');
    await fillField('Name', 'Bramble II');
    delayWrites(WRITE_DELAY_MS);

    await pressButton('Reset learned adjustment');
    await pressButton('Save');
    await finishDelayedWrites();

    expect((await readStoredHorses())[0]).toMatchObject({ name: 'Bramble II', comfortOffsetC: 0 });
  });

  it('keeps the changes to two records under one key', async () => {
    await launchApp({ stored: POPULATED_STATE });
    await openReminders();
    delayWrites(WRITE_DELAY_MS);

    await setSwitch(/^Reminder .*Bramble$/, false);
    await setSwitch(/^Reminder .*Juno$/, false);
    await finishDelayedWrites();

    expect(await readStore(remindersStore)).toMatchObject([{ enabled: false }, { enabled: false }]);
  });

  it('stores and schedules the last value of a switch', async () => {
    const { notificationScheduler } = await launchApp({ stored: POPULATED_STATE });
    await openReminders();
    delayWrites(WRITE_DELAY_MS);

    await setSwitch(/^Reminder .*Bramble$/, false);
    await setSwitch(/^Reminder .*Bramble$/, true);
    await finishDelayedWrites();

    expect(await readStore(remindersStore)).toEqual(POPULATED_STATE.reminders);
    expect(await notificationScheduler.listScheduled()).toHaveLength(2);
  });
});

describe('a double tap', () => {
  it.each(FORM_CASES)('on Save in "$title" saves one record', async (form) => {
    await launchApp({ stored: POPULATED_STATE });
    await form.openForm();
    await form.fillForm();

    await pressButtonTwice('Save');

    expect(queryFormHeading(form.title)).toBeNull();
    expect(await form.countSavedRecords()).toBe(1);
  });

  it.each(['Save', 'Cancel'])('on %s closes only the form', async (name) => {
    await launchApp({ stored: POPULATED_STATE });
    await openRug('Navy turnout');

    await pressButtonTwice(name);

    expect(screen.getByRole('heading', { name: 'Wardrobe' })).toBeVisible();
  });

  it('on Done is reverted by one Undo', async () => {
    await launchApp({ stored: POPULATED_STATE });
    await openTab('Horses');

    await pressButtonTwice('Done for Juno');
    await pressButton('Undo');

    expect(await readStoredHorses()).toEqual(POPULATED_STATE.horses);
  });

  it('on Buy starts one purchase', async () => {
    const { billing } = await launchApp({ stored: buildFreeState(), url: '/paywall' });
    const purchasePro = jest.spyOn(billing, 'purchasePro');
    billing.setMode('slow');

    await pressButtonTwice(/^Buy/);
    await advanceTime(SLOW_BILLING_MS);

    expect(purchasePro).toHaveBeenCalledTimes(1);
    expect(await readStore(settingsStore)).toMatchObject({ isPro: true });
  });
});
