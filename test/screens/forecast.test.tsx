import { screen } from '@testing-library/react-native';

import { listForecastRows } from '../app/forecast-rows';
import { advanceTime, launchApp, relaunchApp } from '../app/launch-app';
import { buildProState } from '../app/stored-state';
import { pressButton, selectOption } from '../app/user-actions';
import { buildRug } from '../builders';
import { FAKE_DELAY_MS, FIXED_DAILY_RECORDS } from '../fakes/fake-weather-source';
import { BRAMBLE, buildHourlyWeather, JUNO } from './support';

const url = '/forecast';

/** Saturday has a wet day at 6 °C and a dry night at −5 °C. */
const weather = buildHourlyWeather({
  '2025-01-11T00:00Z': { tempC: 6, precipMm: 1 },
  '2025-01-11T18:00Z': { tempC: -5 },
});

it('shows a day’s range, rain and both rugs', async () => {
  await launchApp({ stored: buildProState(), weather, url });

  expect(listForecastRows()[1]).toBe(
    'Sat | Rain | −5° to 6° | Day: Light, 100 g | Night: Medium, 200 g',
  );
});

it('shows the reasoning for both periods of a tapped row', async () => {
  await launchApp({ stored: buildProState(), weather, url });

  await pressButton('Sat');

  expect(screen.getByRole('heading', { name: 'Day · Bramble' })).toBeVisible();
  expect(screen.getByText('wet −6°')).toBeVisible();
  expect(screen.getByText('5° below Bramble’s comfort range')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Night · Bramble' })).toBeVisible();
  expect(screen.getByText('10° below Bramble’s comfort range')).toBeVisible();
});

it('lists a row per day and horse under "All", naming a rug once in each period', async () => {
  const stored = buildProState({ horses: [BRAMBLE, JUNO], rugs: [buildRug({ fillG: 250 })] });
  await launchApp({ stored, weather: { daily: FIXED_DAILY_RECORDS.slice(0, 2) }, url });

  await selectOption('All');

  const dayRows = [
    'Bramble | −1° to 6° | Day: No rug | Night: Medium, 200 g',
    'Juno | −1° to 6° | Day: Navy turnout, 250 g | Night: Navy turnout, 250 g',
  ];
  expect(listForecastRows()).toEqual([...dayRows, ...dayRows]);
});

it('shows the stored forecast offline with its time, without past days', async () => {
  await launchApp({ stored: buildProState(), weather });

  await relaunchApp({ time: '2025-01-12T09:00:00Z', isOnline: false, url });

  expect(screen.getByText('No signal. As of Fri 07:00.')).toBeVisible();
  const dayNames = listForecastRows().map((label) => label.split(' | ')[0]);
  expect(dayNames).toEqual(['Today', 'Mon', 'Tue', 'Wed', 'Thu']);
});

it('shows a loading state until the first forecast arrives', async () => {
  await launchApp({ stored: buildProState(), weather: { mode: 'delay' }, url });
  expect(screen.getByRole('heading', { name: 'Fetching the week ahead' })).toBeVisible();

  await advanceTime(FAKE_DELAY_MS);

  expect(listForecastRows()).toHaveLength(7);
});

it('offers a place when there is no location', async () => {
  await launchApp({ stored: buildProState(), location: 'denied', url });

  expect(screen.getByText('The forecast needs to know where your horses are kept.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a place' })).toBeVisible();
});

it('offers a retry when there is no data', async () => {
  const device = await launchApp({ stored: buildProState(), weather: { mode: 'error' }, url });
  device.weatherSource.setMode('success');

  await pressButton('Try again');

  expect(listForecastRows()).toHaveLength(7);
});
