import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { advanceTime, applyChange, launchApp, relaunchApp, resumeApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { enterWeather, pressButton } from '../app/user-actions';
import { buildHourlyWeather } from './support';

const FETCH_TIME = '2025-01-10T21:40:00Z';
const MORNING_TIME = '2025-01-11T06:00:00Z';

const weather = buildHourlyWeather(
  {
    '2025-01-11T06:00Z': { tempC: -5 },
    '2025-01-11T07:00Z': { tempC: 0 },
    '2025-01-12T06:00Z': null,
    '2025-01-12T07:00Z': { tempC: 0 },
  },
  FETCH_TIME,
);

async function fetchAndRelaunchOffline(time = MORNING_TIME) {
  await launchApp({ stored: buildFreeState(), weather, time: FETCH_TIME });
  return relaunchApp({ time, isOnline: false });
}

it('gives the 06:00 verdict in one tap after a fetch at 21:40 and an offline restart', async () => {
  await fetchAndRelaunchOffline();
  expect(screen.getByText('Weather may be out of date')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();

  await pressButton('Use saved forecast');

  expect(screen.getByText('Medium, 200 g')).toBeVisible();
  expect(screen.getByText('Feels like −5°C')).toBeVisible();
  expect(screen.getByText('Saved forecast · from Fri 21:40')).toBeVisible();
  expect(screen.queryByText('Weather may be out of date')).toBeNull();
});

it('follows the forecast into the next hour, also across a restart', async () => {
  await fetchAndRelaunchOffline();
  await pressButton('Use saved forecast');
  await relaunchApp({ time: '2025-01-11T06:59:00Z', isOnline: false });
  expect(screen.getByText('Medium, 200 g')).toBeVisible();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Light, 100 g')).toBeVisible();
});

it('ends on a manual entry', async () => {
  await fetchAndRelaunchOffline();
  await pressButton('Use saved forecast');

  await enterWeather({ temperature: '1' });

  expect(screen.getByText('Feels like 1°C')).toBeVisible();
  expect(screen.getByText('Manual · updated 06:00')).toBeVisible();
});

it('ends on a live fetch', async () => {
  const { connectivity, weatherSource } = await fetchAndRelaunchOffline();
  await pressButton('Use saved forecast');
  weatherSource.setCurrent({ fetchedAt: MORNING_TIME });

  await applyChange(() => connectivity.setOnline(true));

  expect(screen.getByText('Live · updated 06:00')).toBeVisible();
});

it('ends at its 72nd hour', async () => {
  await fetchAndRelaunchOffline();
  await pressButton('Use saved forecast');
  await resumeApp({ time: '2025-01-13T21:39:00Z' });
  expect(screen.getByText('Saved forecast · from Fri 21:40')).toBeVisible();

  await advanceTime(2 * millisecondsInMinute);

  expect(screen.getByText('Weather may be out of date')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use saved forecast' })).toBeNull();
});

it('is not offered for an hour that the forecast lacks', async () => {
  await fetchAndRelaunchOffline('2025-01-12T06:30:00Z');

  expect(screen.getByText('Weather may be out of date')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use saved forecast' })).toBeNull();
});
