import assert from 'node:assert/strict';
import { it } from 'node:test';

import type { Page } from 'playwright-core';

import { openTab, pressButton, submitHorse, waitForText } from './support/actions';
import { openPhonePage } from './support/browser';
import { setUpApp } from './support/test-context';
import { FORECAST_PATH } from './support/web-export';

const context = setUpApp('production');

async function completeOnboarding(): Promise<Page> {
  const page = await openPhonePage(context.browser, {
    locale: 'en-IE',
    permissions: ['geolocation'],
    geolocation: { latitude: 52.24371, longitude: -0.40712 },
  });
  await page.goto(context.app.origin);
  await pressButton(page, 'Add my horse');
  await submitHorse(page, { name: 'Bramble', clip: 'Hunter', breed: 'Warmblood' });
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Feels like');
  return page;
}

it('goes from onboarding to a verdict on fetched weather', async () => {
  const page = await completeOnboarding();

  // 2 °C − 0.25 × (21 − 5) = −2 °C, which is 10 °C below a hunter clip's comfort low of 8 °C.
  assert.match(
    await page.innerText('body'),
    /Put a rug on\s+Medium, 200 g\s+Feels like −2°C\s+wind −4°/,
  );
});

it('shows the stored verdict after a restart without the forecast service', async () => {
  const page = await completeOnboarding();
  await page.route(`**${FORECAST_PATH}*`, (route) => route.abort());
  await page.clock.setSystemTime('2027-01-10T08:10:00Z');

  await page.reload();

  await waitForText(page, 'Couldn’t get the weather');
  await waitForText(page, 'Medium, 200 g');
});

it('says that Pro is not on sale', async () => {
  const page = await completeOnboarding();

  await openTab(page, 'Forecast');
  await pressButton(page, 'See Withers Pro');

  await waitForText(page, 'Pro is not on sale yet');
});
