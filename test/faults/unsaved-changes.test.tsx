import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { advanceTime, applyChange, launchApp } from '../app/launch-app';
import { fillField, pressButton } from '../app/user-actions';
import { FORM_CASES, queryFormHeading } from './form-cases';
import { openHorse } from './navigation-actions';
import { JUNO, POPULATED_STATE } from './populated-state';
import { rejectWrites, restoreStorage } from './storage-faults';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** As Android does, calls the listeners from newest to oldest until one handles the event. */
function pressHardwareBack(): Promise<void> {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener).reverse();
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  return applyChange(() => listeners.some((listener) => listener(event)));
}

async function launchWithEditedHorse() {
  const device = await launchApp({ stored: POPULATED_STATE });
  await openHorse('Bramble');
  await fillField('Name', 'Bramble II');
  return device;
}

afterEach(restoreStorage);

describe.each(FORM_CASES)('Cancel in "$title"', (form) => {
  it('closes an untouched form without a question', async () => {
    const { showConfirmation } = await launchApp({ stored: POPULATED_STATE });
    await form.openForm();
    expect(queryFormHeading(form.title)).toBeVisible();

    await pressButton('Cancel');

    expect(queryFormHeading(form.title)).toBeNull();
    expect(showConfirmation).not.toHaveBeenCalled();
  });

  it('keeps the input until the user agrees to discard it', async () => {
    const { showConfirmation } = await launchApp({ stored: POPULATED_STATE });
    await form.openForm();
    await form.fillForm();
    showConfirmation.mockResolvedValueOnce(false);

    await pressButton('Cancel');
    expect(form.queryInput()).toBeVisible();

    await pressButton('Cancel');
    expect(queryFormHeading(form.title)).toBeNull();
    expect(await form.countSavedRecords()).toBe(0);
  });
});

describe('the hardware back button', () => {
  it('closes an untouched form without a question', async () => {
    const { showConfirmation } = await launchApp({ stored: POPULATED_STATE });
    await openHorse('Bramble');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Horses' })).toBeVisible();
    expect(showConfirmation).not.toHaveBeenCalled();
  });

  it('keeps the input on Keep editing', async () => {
    const { showConfirmation } = await launchWithEditedHorse();
    showConfirmation.mockResolvedValue(false);

    await pressHardwareBack();

    expect(showConfirmation.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
    expect(screen.getByDisplayValue('Bramble II')).toBeVisible();
  });

  it('closes the form on Discard', async () => {
    await launchWithEditedHorse();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Horses' })).toBeVisible();
    expect(screen.queryByText('Bramble II')).toBeNull();
  });
});

it('asks nothing when an edit has been reverted', async () => {
  const { showConfirmation } = await launchWithEditedHorse();
  await fillField('Name', 'Bramble');

  await pressButton('Cancel');

  expect(showConfirmation).not.toHaveBeenCalled();
});

it('still asks after a failed save', async () => {
  const { showConfirmation } = await launchWithEditedHorse();
  rejectWrites();
  await pressButton('Save');
  showConfirmation.mockResolvedValue(false);

  await pressButton('Cancel');

  expect(screen.getByDisplayValue('Bramble II')).toBeVisible();
});

it('asks once on a double tap on Cancel', async () => {
  const { showConfirmation } = await launchWithEditedHorse();
  const cancelButton = screen.getByRole('button', { name: 'Cancel' });

  await applyChange(() => {
    fireEvent.press(cancelButton);
    fireEvent.press(cancelButton);
  });

  expect(screen.getByRole('heading', { name: 'Horses' })).toBeVisible();
  expect(showConfirmation).toHaveBeenCalledTimes(1);
});

it('keeps the input when Cancel is pressed during a save that then fails', async () => {
  const { showConfirmation } = await launchWithEditedHorse();
  showConfirmation.mockResolvedValue(false);
  rejectWrites({ delayMs: 500 });

  await pressButton('Save');
  await pressButton('Cancel');
  await advanceTime(500);

  expect(screen.getByText(/That couldn’t be saved/)).toBeVisible();
  expect(screen.getByDisplayValue('Bramble II')).toBeVisible();
});

describe('a notification tapped over an edited form', () => {
  it('leaves the form open on Keep editing', async () => {
    const { notificationScheduler, showConfirmation } = await launchWithEditedHorse();
    showConfirmation.mockResolvedValue(false);

    await applyChange(() => notificationScheduler.simulateTap(JUNO.id));

    expect(screen.getByDisplayValue('Bramble II')).toBeVisible();
  });

  it('closes the form and opens its horse on Discard', async () => {
    const { notificationScheduler } = await launchWithEditedHorse();

    await applyChange(() => notificationScheduler.simulateTap(JUNO.id));

    expect(screen.getByText(/^Now · Juno/)).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });
});
