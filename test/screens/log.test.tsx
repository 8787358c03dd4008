import { screen } from '@testing-library/react-native';

import { launchApp } from '../app/launch-app';
import { buildProState } from '../app/stored-state';
import {
  fillField,
  logFeedback,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../app/user-actions';
import { buildHorse, buildLogEntry, buildRug } from '../builders';
import { buildConstantWeather, listTexts } from './support';

const url = '/log';

const coldEntryState = buildProState({
  horses: [buildHorse({ comfortOffsetC: 0.5 })],
  logEntries: [buildLogEntry({ feedback: 'cold' })],
});

it('prefills today, the rug that is on and the current feels-like', async () => {
  const horses = [buildHorse({ currentRugId: 'rug-1', currentRugWeightG: 200 })];
  const stored = buildProState({ horses, rugs: [buildRug()] });
  await launchApp({ stored, weather: buildConstantWeather(2, 1), url });

  await pressButton('Add the first entry');

  expect(screen.getByLabelText('Date')).toHaveTextContent(/10 January/);
  expect(screen.getByLabelText('Felt like')).toHaveDisplayValue('−4°C');
  expect(screen.getByRole('radio', { name: 'Navy turnout, 200 g' })).toBeChecked();
});

it('requires feedback', async () => {
  await launchApp({ stored: buildProState(), url: '/log-entry/new' });

  await pressButton('Save');

  expect(screen.getByText('Choose too cold, fine or too warm')).toBeVisible();
});

it('lists entries newest first, including a backdated one', async () => {
  const logEntries = [
    buildLogEntry({ id: 'entry-1', date: '2024-12-30' }),
    buildLogEntry({ id: 'entry-2', date: '2025-01-09' }),
  ];
  await launchApp({ stored: buildProState({ logEntries }), url });

  await pressButton('Add log entry');
  await selectOption('Fine');
  await pickDateTime('Date', '2025-01-05T12:00');
  await fillField('Felt like', '-7');
  await pressButton('Save');

  expect(listTexts(/felt like/)).toEqual([
    'Thu 9 · felt like 1°',
    'Sun 5 · felt like −7°',
    'Mon 30 · felt like 1°',
  ]);
});

it('confirms the adjustment in words, and shows its effect on Today and Log', async () => {
  await launchApp({ stored: buildProState() });

  await logFeedback('Too cold');

  expect(screen.getByText('Entry saved. Bramble runs 0.5° cold.')).toBeVisible();
  expect(screen.getByText('Runs 0.5° cold, from your log')).toBeVisible();
  await openTab('Log');
  expect(screen.getByText('Rugs go on 0.5° sooner than usual.')).toBeVisible();
});

it('recomputes the adjustment when an entry is edited', async () => {
  await launchApp({ stored: coldEntryState, url });

  await pressButton(/Too cold/);
  await selectOption('Too warm');
  await pressButton('Save');

  expect(screen.getByText('Bramble runs 0.5° warm')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /felt like/ })).toHaveLength(1);
});

it('recomputes the adjustment when an entry is deleted', async () => {
  const { showConfirmation } = await launchApp({ stored: coldEntryState, url });

  await pressButton(/Too cold/);
  await pressButton('Delete entry');

  expect(showConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Entry deleted. No adjustment.')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Nothing logged yet' })).toBeVisible();
});
