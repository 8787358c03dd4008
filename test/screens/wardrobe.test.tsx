import { screen } from '@testing-library/react-native';

import { launchApp } from '../app/launch-app';
import { buildProState } from '../app/stored-state';
import { fillField, openTab, pressButton, selectOption, setSwitch } from '../app/user-actions';
import { buildHorse, buildLogEntry, buildRug } from '../builders';
import { BRAMBLE, buildConstantWeather, expectFieldError, expectRow, JUNO } from './support';

const url = '/settings/wardrobe';

/** Bramble's target is 200 g. */
const weather = buildConstantWeather(-4);

const wornRugState = buildProState({
  horses: [buildHorse({ currentRugId: 'rug-1', currentRugWeightG: 200 })],
  rugs: [buildRug()],
  logEntries: [buildLogEntry({ rugId: 'rug-1', rugName: 'Navy turnout', rugWeightG: 200 })],
});

it('adds a rug with every field from the empty state', async () => {
  await launchApp({ stored: buildProState(), url });
  expect(screen.getByRole('heading', { name: 'No rugs yet' })).toBeVisible();

  await pressButton('Add rug');
  await fillField('Name', 'Winter stable');
  await fillField('Fill', '220');
  await setSwitch('Waterproof', false);
  await setSwitch('Neck cover', true);
  await selectOption('Red');
  await selectOption('Bramble');
  await pressButton('Save');

  expectRow('Winter stable', '220 g · Not waterproof · Neck cover', 'Bramble’s');
});

it('rejects a fill over 450 g and keeps the name', async () => {
  await launchApp({ stored: buildProState(), url: '/rug/new' });

  await fillField('Name', 'Arctic');
  await fillField('Fill', '451');
  await pressButton('Save');

  expectFieldError('Fill', 'Enter a whole number from 0 to 450 g');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Arctic');
});

it('duplicates a rug and leaves the original unchanged', async () => {
  await launchApp({ stored: buildProState({ rugs: [buildRug({ fillG: 350 })] }), url });

  await pressButton(/^Navy turnout/);
  await pressButton('Duplicate rug');
  await fillField('Name', 'Spare turnout');
  await pressButton('Save');

  expectRow('Navy turnout', '350 g · Waterproof');
  expectRow('Spare turnout', '350 g · Waterproof');
});

it('updates the wearer when a worn rug’s fill is edited', async () => {
  await launchApp({ stored: wornRugState, weather: buildConstantWeather(0), url });

  await pressButton(/^Navy turnout/);
  await fillField('Fill', '100');
  await pressButton('Save');

  await openTab('Today');
  expect(screen.getByRole('heading', { name: 'Leave it on' })).toBeVisible();
  expect(screen.getByText('Navy turnout · Light, 100 g')).toBeVisible();
});

it('keeps the wearer’s weight and the logged name when a worn rug is deleted', async () => {
  const { showConfirmation } = await launchApp({ stored: wornRugState, weather, url });

  await pressButton(/^Navy turnout/);
  await pressButton('Delete rug');

  expect(showConfirmation).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'No rugs yet' })).toBeVisible();
  await openTab('Today');
  expect(screen.getByText('Now · Bramble · Wearing 200 g')).toBeVisible();
  await openTab('Log');
  expect(screen.getByRole('button', { name: /^Navy turnout/ })).toBeVisible();
});

it('says "No matching rug owned" when no rug is within 100 g', async () => {
  await launchApp({ stored: buildProState({ rugs: [buildRug({ fillG: 50 })] }), weather });

  expect(screen.getAllByText('No matching rug owned')[0]).toBeVisible();
  expect(screen.queryByText(/Navy turnout/)).toBeNull();
});

it('invites adding a rug on Today when the wardrobe is empty', async () => {
  await launchApp({ stored: buildProState(), weather });
  expect(screen.queryByText('No matching rug owned')).toBeNull();

  await pressButton(/^Add your rugs/);

  expect(screen.getByRole('heading', { name: 'New rug' })).toBeVisible();
});

it('records an owned rug, which another horse then cannot take', async () => {
  const stored = buildProState({ horses: [BRAMBLE, JUNO], rugs: [buildRug()] });
  await launchApp({ stored, weather });

  await pressButton('I changed the rug');
  await pressButton(/^Navy turnout/);
  expect(screen.getByText('Now · Bramble · Wearing Navy turnout since 07:00')).toBeVisible();

  await selectOption(/^Juno/);
  await pressButton('I changed the rug');
  expectRow('Navy turnout', 'On Bramble');
  expect(screen.getByRole('button', { name: 'Navy turnout' })).toBeDisabled();
});

// The native switch reads only accessibilityLabel; unlike View, it does not convert aria-label.
it('gives the native switch a label for screen readers', async () => {
  await launchApp({ stored: buildProState(), url: '/rug/new' });

  expect(screen.getByLabelText('Waterproof')).toHaveProp('accessibilityLabel', 'Waterproof');
});
