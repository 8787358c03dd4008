import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { launchApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { pressButton, pullToRefresh } from '../app/user-actions';
import { buildHorse } from '../builders';
import { buildConstantWeather, buildHourlyWeather, listTexts } from './support';

it('shows the reasons, the comfort range and the weather behind the verdict', async () => {
  const current = { tempC: 4, windKmh: 17, raining: true };

  await launchApp({ stored: buildFreeState(), weather: { current } });

  expect(screen.getByText('Medium, 200 g')).toBeVisible();
  expect(screen.getByText('Feels like −5°C')).toBeVisible();
  expect(screen.getByText('wind −3°, wet −6°')).toBeVisible();
  expect(screen.getByText('10° below Bramble’s comfort range')).toBeVisible();
  expect(screen.getByText('The rug must be waterproof')).toBeVisible();
  for (const name of ['Air: 4°', 'Wind: 17 km/h', 'Rain: Yes', 'Sun: Some', 'Low: −1°']) {
    expect(screen.getByRole('img', { name })).toBeVisible();
  }
  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
});

it('says to take the rug off above the comfort range, and since when it has been on', async () => {
  const horse = buildHorse({ currentRugWeightG: 100, rugChangedAt: '2025-01-09T17:10:00Z' });

  await launchApp({
    stored: buildFreeState({ horses: [horse] }),
    weather: buildConstantWeather(21),
  });

  expect(screen.getByRole('heading', { name: 'Take the rug off' })).toBeVisible();
  expect(screen.getByText('Too warm for any rug')).toBeVisible();
  expect(screen.getByText('Now · Bramble · Wearing 100 g since Thu 17:10')).toBeVisible();
});

it('lists the advised rug first in the picker', async () => {
  await launchApp({ stored: buildFreeState(), weather: buildConstantWeather(-5) });

  await pressButton('I changed the rug');

  expect(listTexts(/^No rug$|, \d+ g/)).toEqual([
    'Medium, 200 g',
    'No rug',
    'Waterproof sheet, 0 g',
    'Light, 100 g',
    'Heavy, 300 g or more',
  ]);
});

it('records a rug in two taps and undoes it in one', async () => {
  await launchApp({ stored: buildFreeState() });

  await pressButton('I changed the rug');
  await pressButton('Light, 100 g');
  expect(screen.getByText('Now · Bramble · Wearing 100 g since 07:00')).toBeVisible();

  await pressButton('Undo');
  expect(screen.getByText('Now · Bramble · Wearing no rug')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('warns a free user of rain in the next 12 hours', async () => {
  const weather = buildHourlyWeather({ '2025-01-10T11:00Z': { precipMm: 1 } });

  await launchApp({ stored: buildFreeState(), weather });

  expect(screen.getByRole('heading', { name: 'Leave the rug off' })).toBeVisible();
  expect(screen.getByText('Rain from 11:00.')).toBeVisible();
});

it('compares with the overnight low when the forecast has no hours', async () => {
  const current = { tempC: 7, windKmh: 0, overnightLowC: -6 };

  await launchApp({ stored: buildFreeState(), weather: { current } });

  expect(screen.getByText('Much colder tonight, −6°.')).toBeVisible();
});

it('shows cautions in order without changing the verdict', async () => {
  const stored = buildFreeState({ horses: [buildHorse({ ageYears: 0 })] });

  await launchApp({ stored, weather: buildConstantWeather(-15) });

  expect(screen.getByText('Heavy, 300 g or more')).toBeVisible();
  expect(listTexts(/^Young foals|^One rug may/)).toEqual([
    'Young foals need more than this guide covers: ask your vet',
    'One rug may not be enough: add a layer or neck cover, shelter and hay',
  ]);
});

it('announces the verdict again only when it changes', async () => {
  const { weatherSource } = await launchApp({ stored: buildFreeState() });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pullToRefresh();
  weatherSource.setCurrent({ tempC: 0 });
  await pullToRefresh();

  expect(announce.mock.calls).toEqual([['Bramble: Put a rug on. Medium, 200 g.']]);
});

it('credits the weather provider with a link', async () => {
  await launchApp({ stored: buildFreeState() });

  fireEvent.press(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
});

it('opens the comfort guide, which says who is not covered', async () => {
  await launchApp({ stored: buildFreeState() });

  await pressButton(/^Is my horse comfortable\?/);

  expect(screen.getByRole('heading', { name: 'Feel behind the withers' })).toBeVisible();
  expect(screen.getByText(/^Young foals, donkeys and sick horses/)).toBeVisible();
});
