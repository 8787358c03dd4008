import { screen } from '@testing-library/react-native';

import { settingsStore } from '@/features/preferences/data/settings-store';
import { forecastStore, readingsStore } from '@/features/weather/data/weather-stores';
import { readStore } from '@/infrastructure/storage/store';
import { SLOW_BILLING_MS } from '@dev/stand-ins/fake-billing';

import { advanceTime, launchApp, resumeApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import {
  enterWeather,
  fillHorseForm,
  openTab,
  pressButton,
  pullToRefresh,
} from '../app/user-actions';
import { FAKE_DELAY_MS } from '../fakes/fake-weather-source';
import { fillPlaceForm } from './navigation-actions';

/** The delayed response is −9 °C. Any later request resolves at once, with 12 °C. */
const DELAYED_FETCHES = [
  {
    trigger: 'launch',
    async launchWithDelayedFetch() {
      const { weatherSource } = await launchApp({
        stored: buildFreeState(),
        weather: { mode: 'delay', current: { tempC: -9 } },
      });
      weatherSource.setMode('success');
      weatherSource.setCurrent({ tempC: 12 });
    },
  },
  {
    trigger: 'pull to refresh',
    async launchWithDelayedFetch() {
      const { weatherSource } = await launchApp({ stored: buildFreeState() });
      weatherSource.setMode('delay');
      weatherSource.setCurrent({ tempC: -9 });
      await pullToRefresh();
      weatherSource.setMode('success');
      weatherSource.setCurrent({ tempC: 12 });
    },
  },
];

async function deleteAllData(): Promise<void> {
  await openTab('Settings');
  await pressButton('Delete all data');
}

describe.each(DELAYED_FETCHES)('a fetch started by $trigger', ({ launchWithDelayedFetch }) => {
  beforeEach(launchWithDelayedFetch);

  it('does not replace weather entered since', async () => {
    await enterWeather({ temperature: '7' });

    await advanceTime(FAKE_DELAY_MS);

    expect(screen.getByText('Manual · updated 07:00')).toBeVisible();
    expect(screen.getByLabelText('Air: 7°')).toBeVisible();
  });

  it('does not replace the weather of a location chosen since', async () => {
    await pressButton(/^Location:/);
    await fillPlaceForm();
    await pressButton('Save');

    await advanceTime(FAKE_DELAY_MS);

    expect(screen.getByLabelText('Air: 12°')).toBeVisible();
    expect((await readStore(readingsStore)).live).toMatchObject({ lat: 55.95, lon: -3.19 });
  });

  it('stores nothing after Delete all data', async () => {
    await deleteAllData();

    await advanceTime(FAKE_DELAY_MS);

    expect((await readStore(readingsStore)).live).toBeNull();
    expect(await readStore(forecastStore)).toBeNull();
  });

  it('is ignored when onboarding has been completed again after Delete all data', async () => {
    await deleteAllData();
    await pressButton('Add my horse');
    await fillHorseForm({ name: 'Fudge' });
    await pressButton('Save');
    await pressButton('Use my location');

    await advanceTime(FAKE_DELAY_MS);

    expect(screen.getByLabelText('Air: 12°')).toBeVisible();
  });
});

describe('an entitlement check that finishes after a purchase', () => {
  it('does not lapse Pro when it started at launch', async () => {
    const { billing } = await launchApp({
      stored: buildFreeState(),
      billing: 'slow',
    });
    billing.setMode('success');
    await pressButton(/^Plan the day and night/);
    await pressButton(/^Buy/);

    await advanceTime(SLOW_BILLING_MS);

    expect(await readStore(settingsStore)).toMatchObject({ isPro: true });
  });

  it('does not lapse Pro when it started on the return from the store dialog', async () => {
    const { billing } = await launchApp({ stored: buildFreeState(), url: '/paywall' });
    billing.setMode('slow');
    await pressButton(/^Buy/);
    await resumeApp();

    await advanceTime(2 * SLOW_BILLING_MS);

    expect(await readStore(settingsStore)).toMatchObject({ isPro: true });
  });
});
