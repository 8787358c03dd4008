import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceTime, applyChange, launchApp, relaunchApp, resumeApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { enterWeather, pressButton, pullToRefresh } from '../app/user-actions';
import { FAKE_DELAY_MS } from '../fakes/fake-weather-source';

it('sends coordinates rounded to 2 decimals', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState() });

  expect(weatherSource.currentRequests).toEqual([{ lat: 52.24, lon: 0.41 }]);
  expect(weatherSource.dailyRequests).toEqual([{ lat: 52.24, lon: 0.41 }]);
});

it('refetches on launch only when the reading is over 30 minutes old', async () => {
  const device = await launchApp({ stored: buildFreeState() });

  await relaunchApp({ device, time: '2025-01-10T07:29:00Z' });
  expect(device.weatherSource.currentRequests).toHaveLength(1);

  await relaunchApp({ device, time: '2025-01-10T07:31:00Z' });
  expect(device.weatherSource.currentRequests).toHaveLength(2);
});

it('refetches on foreground only when the reading is over 30 minutes old', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState() });
  weatherSource.setCurrent({ fetchedAt: '2025-01-10T07:31:00Z' });

  await resumeApp({ time: '2025-01-10T07:29:00Z' });
  expect(weatherSource.currentRequests).toHaveLength(1);

  await resumeApp({ time: '2025-01-10T07:31:00Z' });
  expect(screen.getByText('Live · updated 07:31')).toBeVisible();
});

it('fetches on reconnect', async () => {
  const { connectivity } = await launchApp({ stored: buildFreeState(), isOnline: false });

  await applyChange(() => connectivity.setOnline(true));

  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
});

it.each([
  ['a pull', pullToRefresh],
  ['the refresh button', () => pressButton('Refresh weather')],
])('refetches a recent reading on %s', async (_trigger, requestRefresh) => {
  const { weatherSource } = await launchApp({ stored: buildFreeState() });
  weatherSource.setCurrent({ tempC: 0 });

  await requestRefresh();

  expect(screen.getByText('Medium, 200 g')).toBeVisible();
});

it('stops the spinner and explains when pulled offline', async () => {
  const { connectivity, weatherSource } = await launchApp({ stored: buildFreeState() });
  await applyChange(() => connectivity.setOnline(false));

  await pullToRefresh();

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  expect(screen.getByText('No signal. As of 07:00.')).toBeVisible();
  expect(weatherSource.currentRequests).toHaveLength(1);
});

it('pauses automatic fetches until a manual reading is 3 hours old', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState() });
  await enterWeather({ temperature: '-5' });
  weatherSource.setCurrent({ fetchedAt: '2025-01-10T10:01:00Z' });

  await resumeApp({ time: '2025-01-10T09:59:00Z' });
  expect(screen.getByText('Manual · updated 07:00')).toBeVisible();
  expect(weatherSource.currentRequests).toHaveLength(1);

  await resumeApp({ time: '2025-01-10T10:01:00Z' });
  expect(screen.getByText('Live · updated 10:01')).toBeVisible();
});

it('replaces a manual reading on "Use live weather" only if the fetch succeeds', async () => {
  const device = await launchApp({ stored: buildFreeState(), weather: { mode: 'error' } });
  await enterWeather({ temperature: '-5' });

  await pressButton('Use live weather');
  expect(screen.getByText('Couldn’t get the weather.')).toBeVisible();
  expect(screen.getByText('Manual · updated 07:00')).toBeVisible();

  device.weatherSource.setMode('success');
  await pressButton('Use live weather');
  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
});

it('keeps a manual reading that was saved during a fetch', async () => {
  await launchApp({ stored: buildFreeState(), weather: { mode: 'delay' } });
  await enterWeather({ temperature: '-5' });

  await advanceTime(FAKE_DELAY_MS);

  expect(screen.getByText('Manual · updated 07:00')).toBeVisible();
});
