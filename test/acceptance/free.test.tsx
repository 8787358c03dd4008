import { screen } from '@testing-library/react-native';

import { launchApp } from '../app/launch-app';
import {
  buildFreeState,
  buildLiveReading,
  buildProState,
  readStoredHorses,
} from '../app/stored-state';
import { enterWeather, fillHorseForm, openTab, pressButton } from '../app/user-actions';
import { buildLogEntry, buildReminder, buildRug } from '../builders';

it('check 1: onboarding leads to a verdict with feels-like and a reason, without sign-in', async () => {
  await launchApp();
  expect(screen.getByText(/does not replace veterinary advice/)).toBeVisible();

  await pressButton('Add my horse');
  await fillHorseForm();
  await pressButton('Save');
  await pressButton('Use my location');

  // 4 °C − 0.25 × (22 − 5) = −0.25 °C, which is 5.25 °C below the comfort low.
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
  expect(screen.getByText('Light, 100 g')).toBeVisible();
  expect(screen.getByText('Feels like −0.3°C')).toBeVisible();
  expect(screen.getByText('wind −4.3°')).toBeVisible();
  expect(screen.queryByText(/sign in|log in|password/i)).toBeNull();
});

it('check 2: manual weather gives a verdict in flight mode with no stored reading', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState(), isOnline: false });

  await enterWeather({ temperature: '2', wind: '30', isRaining: true, low: '-1' });

  expect(screen.getByText('Heavy, 300 g or more')).toBeVisible();
  expect(screen.getByText('Feels like −10.3°C')).toBeVisible();
  expect(screen.getByText('Manual · updated 07:00')).toBeVisible();
  expect(weatherSource.currentRequests).toEqual([]);
});

it('check 4: recording the 100 g target changes the verdict to leave', async () => {
  await launchApp({ stored: buildFreeState() });
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();

  await pressButton('I changed the rug');
  await pressButton('Light, 100 g');

  expect(screen.getByRole('heading', { name: 'Leave it on' })).toBeVisible();
});

it('check 5: adding a second horse on the free tier opens the paywall', async () => {
  await launchApp({ stored: buildFreeState() });

  await openTab('Horses');
  await pressButton('Add horse');

  expect(screen.getByRole('heading', { name: 'Withers Pro' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy · €14.99 a year' })).toBeVisible();
});

it('check 10: a 4-hour-old reading shows the stale warning and manual entry offline', async () => {
  const live = buildLiveReading({ fetchedAt: '2025-01-10T03:00:00Z' });

  await launchApp({ stored: buildFreeState({ readings: { live } }), isOnline: false });

  expect(screen.getByText('Weather may be out of date')).toBeVisible();
  expect(screen.getByText(/No signal\. As of 03:00\./)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();
});

it('check 11: with location denied, Today offers a manual place and manual weather', async () => {
  await launchApp({ stored: buildFreeState(), location: 'denied' });

  expect(screen.getByRole('button', { name: 'Choose a place' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();
});

it('check 12: Delete all data returns to onboarding with no horses', async () => {
  const records = {
    rugs: [buildRug()],
    reminders: [buildReminder()],
    logEntries: [buildLogEntry()],
  };
  await launchApp({ stored: buildProState(records) });

  await openTab('Settings');
  await pressButton('Delete all data');

  expect(screen.getByRole('button', { name: 'Add my horse' })).toBeVisible();
  expect(await readStoredHorses()).toEqual([]);
});
