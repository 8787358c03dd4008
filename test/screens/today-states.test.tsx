import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { Linking } from 'react-native';

import { waitForMs } from '@dev/stand-ins/delay';

import { advanceTime, createDevice, launchApp, resumeApp } from '../app/launch-app';
import { buildFreeState, buildLiveReading } from '../app/stored-state';
import { pressButton } from '../app/user-actions';
import { FAKE_DELAY_MS, FAKE_TIMEOUT_MS } from '../fakes/fake-weather-source';

/** The stored reading gives 200 g, and the fake source 100 g. */
function buildStateWithReading(fetchedAt: string) {
  const live = buildLiveReading({ fetchedAt, tempC: -5, overnightLowC: -5 });
  return buildFreeState({ readings: { live } });
}

it('offers manual entry during the first load, then shows the verdict', async () => {
  await launchApp({ stored: buildFreeState(), weather: { mode: 'delay' } });
  expect(screen.getByRole('heading', { name: 'Checking the weather' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeEnabled();

  await advanceTime(FAKE_DELAY_MS);

  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('invites adding a horse when there is none', async () => {
  await launchApp({ stored: buildFreeState({ horses: [] }) });

  await pressButton('Add horse');

  expect(screen.getByRole('heading', { name: 'New horse' })).toBeVisible();
});

it('says there is no signal when offline without a reading', async () => {
  await launchApp({ stored: buildFreeState(), isOnline: false });

  expect(screen.getByRole('heading', { name: 'No signal' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();
});

it('retries a failed first fetch on request', async () => {
  const device = await launchApp({ stored: buildFreeState(), weather: { mode: 'error' } });
  expect(screen.getByRole('heading', { name: 'Couldn’t get the weather' })).toBeVisible();

  device.weatherSource.setMode('success');
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('keeps the last reading with its time after a timeout, without retrying', async () => {
  const stored = buildStateWithReading('2025-01-10T06:00:00Z');
  const { weatherSource } = await launchApp({ stored, weather: { mode: 'timeout' } });

  await advanceTime(FAKE_TIMEOUT_MS);

  expect(screen.getByText('Couldn’t get the weather. As of 06:00.')).toBeVisible();
  expect(screen.getByText('Medium, 200 g')).toBeVisible();
  expect(screen.queryByText('Weather may be out of date')).toBeNull();
  expect(weatherSource.currentRequests).toHaveLength(1);
});

it('turns stale on screen once the reading is over 3 hours old', async () => {
  await launchApp({ stored: buildStateWithReading('2025-01-10T04:00:30Z'), isOnline: false });
  expect(screen.queryByText('Weather may be out of date')).toBeNull();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Weather may be out of date')).toBeVisible();
});

it('names the weekday of a reading from another day', async () => {
  await launchApp({ stored: buildStateWithReading('2025-01-10T07:00:00Z'), isOnline: false });

  await resumeApp({ time: '2025-01-11T07:00:00Z' });

  expect(screen.getByText(/As of Fri 07:00\./)).toBeVisible();
});

it('opens the phone settings after a second refusal, and recovers on return', async () => {
  const { locationProvider } = await launchApp({ stored: buildFreeState(), location: 'denied' });

  await pressButton('Allow location');
  await pressButton('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  locationProvider.setMode('granted');
  await resumeApp();
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it.each([
  ['off', 'Location services are off'],
  ['timeout', 'Couldn’t find where you are'],
] as const)('offers a place and manual weather in location mode "%s"', async (location, title) => {
  await launchApp({ stored: buildFreeState(), location });

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a place' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();
});

it('uses the coordinates of the last reading after a GPS timeout', async () => {
  const stored = buildStateWithReading('2025-01-10T06:00:00Z');

  const { weatherSource } = await launchApp({ stored, location: 'timeout' });

  expect(weatherSource.currentRequests).toEqual([{ lat: 52.24, lon: -0.41 }]);
  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
});

it('shows the stored verdict while GPS, and then the fetch, are pending', async () => {
  const gpsDelayMs = 5_000;
  const device = createDevice({ weather: { mode: 'delay' } });
  jest.spyOn(device.locationProvider, 'getPosition').mockImplementation(async () => {
    await waitForMs(gpsDelayMs);
    return { kind: 'located', coordinates: { lat: 52.24, lon: -0.41 } };
  });

  await launchApp({ stored: buildStateWithReading('2025-01-10T06:00:00Z'), device });
  expect(device.locationProvider.getPosition).toHaveBeenCalledTimes(1);
  expect(device.weatherSource.currentRequests).toHaveLength(0);
  expect(screen.getByText('Medium, 200 g')).toBeVisible();

  await advanceTime(gpsDelayMs);
  expect(device.weatherSource.currentRequests).toHaveLength(1);
  expect(screen.getByText('Medium, 200 g')).toBeVisible();

  await advanceTime(FAKE_DELAY_MS);
  expect(screen.getByText('Light, 100 g')).toBeVisible();
});
