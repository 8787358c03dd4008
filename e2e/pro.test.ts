import assert from 'node:assert/strict';
import { it } from 'node:test';

import type { Page } from 'playwright-core';

import {
  fillField,
  openTab,
  pressButton,
  selectOption,
  submitHorse,
  swipeLeft,
  waitForText,
} from './support/actions';
import { openPhonePage } from './support/browser';
import { setUpApp } from './support/test-context';
import { FORECAST_PATH } from './support/web-export';

const context = setUpApp('dev');

async function buyProAndAddHorse(page: Page) {
  await pressButton(page, 'Add my horse');
  await submitHorse(page, { name: 'Bramble', clip: 'Hunter', breed: 'Warmblood' });
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Medium, 200 g');

  await openTab(page, 'Horses');
  await pressButton(page, 'Add horse');
  await pressButton(page, 'Buy');
  await submitHorse(page, { name: 'Fudge', clip: 'Unclipped', breed: 'Native pony' });
  await waitForText(page, 'To change · 1');
}

async function addRugAndReminder(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Wardrobe');
  await pressButton(page, 'Add rug');
  await fillField(page, 'Name', 'Navy turnout');
  await pressButton(page, 'Save');
  await waitForText(page, '200 g · Waterproof');

  await pressButton(page, 'Back to Settings');
  await pressButton(page, 'Reminders');
  await pressButton(page, 'Add reminder');
  await page.getByLabel('Time', { exact: true }).fill('16:30');
  await pressButton(page, 'Save');
  await waitForText(page, 'Repeats every day');
  await waitForText(page, 'Next: today 16:30');
  await pressButton(page, 'Back to Settings');
}

async function completeYardList(page: Page) {
  await openTab(page, 'Horses');
  await pressButton(page, 'Share the list');
  await pressButton(page, 'Done for Bramble');
  await waitForText(page, 'Nothing to change');
}

async function planTurnoutAndWeek(page: Page) {
  await openTab(page, 'Today');
  await selectOption(page, 'Bramble');
  await waitForText(page, 'Next 24 hours');
  await pressButton(page, 'Leave as is until then');
  await waitForText(page, 'Chosen to last until 17:00');

  await openTab(page, 'Forecast');
  await pressButton(page, 'Mon');
  await waitForText(page, 'Low of −6°');
  await pressButton(page, 'Close');
}

async function logFeedback(page: Page) {
  await openTab(page, 'Log');
  await pressButton(page, 'Add log entry');
  await selectOption(page, 'Too cold');
  await pressButton(page, 'Save');
  await waitForText(page, 'Bramble runs 0.5° cold');
}

async function enterWeatherAndPlace(page: Page) {
  await openTab(page, 'Today');
  await pressButton(page, 'Enter weather');
  await fillField(page, 'Temperature', '−3,5');
  await pressButton(page, 'Save');
  await waitForText(page, 'Feels like −7.5°C');

  await pressButton(page, 'Location');
  await selectOption(page, 'Fixed place');
  await fillField(page, 'Place name', 'Hill Farm');
  await fillField(page, 'Latitude, longitude', '53.16789 N 6.91234 W');
  await pressButton(page, 'Save');
  await pressButton(page, 'Use live weather');
  await waitForText(page, 'Live · updated');
}

async function deleteAllData(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await waitForText(page, 'Add my horse');
}

it('buys Pro and uses every feature, requesting nothing but a 2-decimal forecast', async () => {
  const { origin } = context.app;
  const page = await openPhonePage(context.browser);
  const requestUrls: URL[] = [];
  const dialogTexts: string[] = [];
  page.on('request', (request) => requestUrls.push(new URL(request.url())));
  page.on('dialog', (dialog) => {
    dialogTexts.push(dialog.message());
    void dialog.accept();
  });

  await page.goto(`${origin}/?weather=live`);
  await buyProAndAddHorse(page);
  await addRugAndReminder(page);
  await completeYardList(page);
  await planTurnoutAndWeek(page);
  await logFeedback(page);
  await enterWeatherAndPlace(page);
  await deleteAllData(page);

  assert.match(dialogTexts[0] ?? '', /^Bramble: put on Navy turnout, 200 g$/m);
  const requests = requestUrls
    .filter((url) => url.origin !== origin || !/^\/($|_expo\/|assets\/)/.test(url.pathname))
    .map((url) =>
      [
        url.origin + url.pathname,
        url.searchParams.get('latitude'),
        url.searchParams.get('longitude'),
      ].join(' '),
    );
  assert.deepEqual(
    [...new Set(requests)],
    [`${origin}${FORECAST_PATH} 52.24 0.41`, `${origin}${FORECAST_PATH} 53.17 -6.91`],
  );
});

it('deletes a horse by swiping its row', async () => {
  const page = await openPhonePage(context.browser, { hasTouch: true });
  page.on('dialog', (dialog) => void dialog.accept());
  await page.goto(`${context.app.origin}/horses?scenario=free`);

  await swipeLeft(page.getByRole('button', { name: /^Bramble/ }));
  await pressButton(page, 'Delete Bramble');

  await waitForText(page, 'No horses yet');
});
