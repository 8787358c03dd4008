import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { launchApp, resumeApp } from '../app/launch-app';
import { buildFreeState, buildProState, readStoredHorses } from '../app/stored-state';
import {
  fillField,
  fillHorseForm,
  logFeedback,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../app/user-actions';
import { buildHorse, buildLogEntry, buildReminder, buildRug } from '../builders';
import {
  BRAMBLE,
  buildHourlyWeather,
  expectFieldError,
  expectRow,
  JUNO,
  rejectNextConfirmation,
} from './support';

async function openEditor(name: string) {
  await openTab('Horses');
  await pressButton(name);
}

it('requires a name, clip, type and shelter, and defaults age and condition', async () => {
  await launchApp({ stored: buildFreeState({ horses: [] }), url: '/horse/new' });

  await fillField('Name', '   ');
  await pressButton('Save');

  expectFieldError('Name', 'Enter a name');
  expect(screen.getByText('Choose a clip')).toBeVisible();
  expect(screen.getByText('Choose the closest type')).toBeVisible();
  expect(screen.getByText('Choose the shelter in the field')).toBeVisible();
  expect(screen.getByLabelText('Age')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Condition')).toHaveDisplayValue('5');
});

it('rejects an age and a condition out of range, and keeps the other input', async () => {
  await launchApp({ stored: buildFreeState({ horses: [] }), url: '/horse/new' });

  await fillHorseForm({ name: 'Sóley' });
  await fillField('Age', '41');
  await fillField('Condition', '0');
  await pressButton('Save');

  expectFieldError('Age', 'Enter a whole number from 0 to 40');
  expectFieldError('Condition', 'Enter a whole number from 1 to 9');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sóley');
  expect(screen.getByRole('radio', { name: 'Blanket' })).toBeChecked();
});

it('uses the rug that is on now in the list and the verdict', async () => {
  await launchApp({ stored: buildFreeState() });
  await openEditor('Bramble');

  await selectOption('200 g');
  await pressButton('Save');
  expectRow('Bramble', 'Medium, 200 g');

  await openTab('Today');
  expect(screen.getByRole('heading', { name: 'Change the rug' })).toBeVisible();
});

it('ignores wind and rain for a stabled horse until 05:00', async () => {
  const time = '2025-01-11T04:30:00Z';
  const timeline = { '2025-01-10T00:00Z': { tempC: 6, windKmh: 17, precipMm: 1 } };
  await launchApp({ stored: buildFreeState(), weather: buildHourlyWeather(timeline, time), time });

  await openEditor('Bramble');
  await setSwitch('Stabled at night', true);
  await pressButton('Save');
  await openTab('Today');
  expect(screen.getByText('Feels like 6°C')).toBeVisible();
  expect(screen.getByText('Stabled, so wind and rain aren’t counted')).toBeVisible();

  await resumeApp({ time: '2025-01-11T05:00:00Z' });
  expect(screen.getByText('Feels like −3°C')).toBeVisible();
});

it('advances the age in the verdict and the editor, and saving does not repeat that', async () => {
  const horse = buildHorse({ ageYears: 19, ageEnteredAt: '2022-12-01T09:00:00Z' });
  await launchApp({ stored: buildFreeState({ horses: [horse] }) });
  // Over 20 years adds 2 °C to the deficit of 5.25 °C.
  expect(screen.getByText('7.3° below Bramble’s comfort range')).toBeVisible();

  await openEditor('Bramble');
  await pressButton('Save');
  await pressButton(/^Bramble/);

  expect(screen.getByLabelText('Age')).toHaveDisplayValue('21');
});

it('resets the learned adjustment and keeps the log', async () => {
  await launchApp({ stored: buildProState() });
  await logFeedback('Too cold');
  await openEditor('Bramble');

  await pressButton('Reset learned adjustment');
  await pressButton('Save');

  await openTab('Log');
  expect(screen.getByText('No adjustment')).toBeVisible();
  expect(screen.getByRole('button', { name: /Too cold/ })).toBeVisible();
});

it('keeps the horse when its deletion is cancelled', async () => {
  const device = await launchApp({ stored: buildFreeState() });
  await openTab('Horses');

  rejectNextConfirmation(device);
  await pressButton('Delete Bramble');

  expect(device.showConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Delete Bramble?' }),
  );
  expect(await readStoredHorses()).toEqual([BRAMBLE]);
});

it('shows the empty state, not onboarding, after the last horse is deleted', async () => {
  await launchApp({ stored: buildFreeState() });
  await openEditor('Bramble');

  await pressButton('Delete horse');
  await openTab('Today');

  expect(screen.getByRole('heading', { name: 'No horses yet' })).toBeVisible();
});

it('deletes a horse’s log and reminders with it, and unassigns its rugs', async () => {
  const stored = buildProState({
    horses: [BRAMBLE, JUNO],
    rugs: [buildRug({ horseId: JUNO.id })],
    logEntries: [buildLogEntry({ horseId: JUNO.id })],
    reminders: [buildReminder(), buildReminder({ id: 'reminder-2', horseId: JUNO.id })],
  });
  const { notificationScheduler } = await launchApp({ stored });
  await openEditor('Juno');

  await pressButton('Delete horse');

  expect(await notificationScheduler.listScheduled()).toMatchObject([{ title: 'Bramble' }]);
  const storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storageEntries)).not.toContain(JUNO.id);
  await openTab('Settings');
  await pressButton(/^Wardrobe/);
  expectRow('Navy turnout', 'Any horse');
});
