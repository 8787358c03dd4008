import { screen } from '@testing-library/react-native';

import { applyChange, launchApp } from '../app/launch-app';
import { buildFreeState, buildProState } from '../app/stored-state';
import { fillField, openTab, pressButton, selectOption } from '../app/user-actions';
import { expectFieldError } from './support';

const COORDINATES_LABEL = 'Latitude, longitude';

async function openFixedPlaceForm() {
  await pressButton('Location: Current location');
  await selectOption('Fixed place');
}

it('echoes a pasted pair and fetches its weather without location permission', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState(), location: 'denied' });
  await pressButton('Choose a place');

  await fillField('Place name', 'Hill Farm');
  await fillField(COORDINATES_LABEL, '52.2437 N 0.4071 W');
  expect(screen.getByText('52.24° N, 0.41° W')).toBeVisible();

  await pressButton('Save');
  expect(weatherSource.currentRequests).toEqual([{ lat: 52.24, lon: -0.41 }]);
  expect(screen.getByRole('button', { name: 'Location: Hill Farm' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it.each([
  ['Newmarket', 'Enter two numbers, such as 52.24, -0.41 or 52.24 N 0.41 W'],
  ['-122.4, 37.8', 'Latitude comes first and runs from −90 to 90'],
])('rejects the coordinates "%s" and keeps the name', async (text, message) => {
  await launchApp({ stored: buildFreeState() });
  await openFixedPlaceForm();

  await fillField('Place name', 'Hill Farm');
  await fillField(COORDINATES_LABEL, text);
  await pressButton('Save');

  expectFieldError(COORDINATES_LABEL, message);
  expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Hill Farm');
});

it('fills in the current position, or says why it cannot', async () => {
  const { locationProvider } = await launchApp({ stored: buildFreeState(), location: 'off' });
  await openFixedPlaceForm();

  await pressButton('Use where I am now');
  expect(screen.getByText(/^Location services are off\. Turn them on/)).toBeVisible();

  locationProvider.setMode('granted');
  await pressButton('Use where I am now');
  expect(screen.getByText('52.24° N, 0.41° E')).toBeVisible();
});

it('discards the reading and the forecast of the old location', async () => {
  const { connectivity } = await launchApp({ stored: buildProState() });
  await applyChange(() => connectivity.setOnline(false));

  await openFixedPlaceForm();
  await fillField('Place name', 'Hill Farm');
  await fillField(COORDINATES_LABEL, '57.48, -4.22');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'No signal' })).toBeVisible();

  await openTab('Forecast');
  expect(screen.getByRole('heading', { name: 'No signal' })).toBeVisible();
});
