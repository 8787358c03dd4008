import type { Page } from 'playwright-core';

import { fillField, pressButton, selectOption, submitHorse, waitForText } from './actions';

export type ScreenState = Readonly<{
  name: string;
  /** A route with dev options. */
  url: string;
  /** Visible once the state has been reached. */
  text: string | RegExp;
  startTime?: string;
  setUp?: (page: Page) => Promise<unknown>;
}>;

const EVENING = '2027-01-10T21:40:00Z';
const NEXT_NOON = '2027-01-11T12:10:00Z';

function createPressStep(...names: string[]) {
  return async (page: Page) => {
    for (const name of names) await pressButton(page, name);
  };
}

function createStorageStep(script: string, route: string) {
  return async (page: Page) => {
    await page.getByRole('tab').first().waitFor();
    await page.evaluate(script);
    await page.goto(new URL(route, page.url()).href);
  };
}

/** A free yard whose owner has just bought Pro, so every Pro list is empty. */
function createPurchaseStep(route: string) {
  return createStorageStep(`localStorage.setItem('fake-store/purchase', 'pro')`, route);
}

async function enterInvalidWeather(page: Page) {
  await fillField(page, 'Temperature', '75');
  await fillField(page, 'Wind', '');
  await pressButton(page, 'Save');
}

async function saveWithFullStorage(page: Page) {
  await waitForText(page, 'Temperature');
  await page.evaluate(
    `Storage.prototype.setItem = () => { throw new Error('Storage is full'); }; 0`,
  );
  await pressButton(page, 'Save');
}

async function openPrefilledWeather(page: Page) {
  await waitForText(page, 'Feels like');
  await pressButton(page, 'Enter weather');
}

async function addFirstHorse(page: Page) {
  await pressButton(page, 'Add my horse');
  await submitHorse(page, { name: 'Bramble', clip: 'Hunter', breed: 'Warmblood' });
}

// prettier-ignore
export const SCREEN_STATES: readonly ScreenState[] = [
  { name: 'welcome', url: '/', text: 'The right rug' },
  { name: 'horse-new', url: '/', setUp: createPressStep('Add my horse'), text: 'New horse' },
  { name: 'horse-errors', url: '/', setUp: createPressStep('Add my horse', 'Save'), text: 'Enter a name' },
  { name: 'location-prompt', url: '/', setUp: addFirstHorse, text: 'Use my location' },

  { name: 'today-free', url: '/?scenario=free', text: 'Feels like' },
  { name: 'today-pro', url: '/?scenario=pro', text: 'Feels like' },
  { name: 'today-night', url: '/?scenario=pro', startTime: EVENING, setUp: (page) => selectOption(page, 'Pip'), text: 'Stabled' },
  { name: 'today-north-american', url: '/?scenario=pro&locale=en-US', startTime: NEXT_NOON, text: 'Feels like' },
  { name: 'today-extreme', url: '/?scenario=extreme&weather=arctic&locale=en-US', text: 'Feels like' },
  { name: 'today-undo', url: '/?scenario=pro', setUp: createPressStep('I changed the rug', 'Navy turnout'), text: 'Undo' },
  { name: 'today-manual', url: '/?scenario=pro&weather=offline', setUp: createPressStep('Enter weather', 'Save'), text: 'Manual ·' },
  { name: 'today-stale', url: '/?scenario=stale', text: 'Use saved forecast' },
  { name: 'today-saved-forecast', url: '/?scenario=stale', setUp: createPressStep('Use saved forecast'), text: 'Following the forecast' },
  { name: 'today-loading', url: '/?scenario=free&weather=slow', text: 'Checking the weather' },
  { name: 'today-offline', url: '/?scenario=free&weather=offline', text: 'No signal' },
  { name: 'today-failed', url: '/?scenario=free&weather=error', text: 'Couldn’t get the weather' },
  { name: 'today-denied', url: '/?scenario=free&location=denied', text: 'Location isn’t allowed' },
  { name: 'today-services-off', url: '/?scenario=free&location=off', text: 'Location services are off' },
  { name: 'today-gps-timeout', url: '/?scenario=free&location=timeout', text: 'Couldn’t find where' },
  { name: 'today-no-horse', url: '/?scenario=free', setUp: createStorageStep(`localStorage.removeItem('withers/horses')`, '/'), text: 'No horses yet' },
  { name: 'change-rug', url: '/change-rug?scenario=pro', text: 'Advised' },
  { name: 'manual-weather', url: '/?scenario=pro', setUp: openPrefilledWeather, text: 'Tap to type' },
  { name: 'manual-weather-extreme', url: '/?scenario=extreme&weather=arctic&locale=en-US', setUp: openPrefilledWeather, text: 'Tap to type' },
  { name: 'manual-weather-errors', url: '/manual-weather?scenario=free', setUp: enterInvalidWeather, text: 'Enter a number' },
  { name: 'manual-weather-write-failed', url: '/manual-weather?scenario=free', setUp: saveWithFullStorage, text: 'couldn’t be saved' },
  { name: 'comfort-guide', url: '/comfort-guide?scenario=free', text: 'Feel behind the withers' },

  { name: 'forecast', url: '/forecast?scenario=pro', text: 'Updated' },
  { name: 'forecast-all', url: '/forecast?scenario=extreme&weather=arctic&locale=en-US', setUp: (page) => selectOption(page, 'All'), text: 'Today' },
  { name: 'forecast-day', url: '/forecast?scenario=pro', setUp: createPressStep('Wed'), text: 'High of' },
  { name: 'forecast-loading', url: '/forecast?scenario=pro&weather=slow', text: 'Fetching the week' },
  { name: 'forecast-offline', url: '/forecast?scenario=pro&weather=offline', text: 'Fetch the forecast when' },
  { name: 'forecast-no-location', url: '/?scenario=free&location=denied', setUp: createPurchaseStep('/forecast?location=denied'), text: 'needs to know' },
  { name: 'forecast-upgrade', url: '/forecast?scenario=free', text: 'See Withers Pro' },

  { name: 'horses-free', url: '/horses?scenario=free', text: 'Bramble' },
  { name: 'horses-now', url: '/horses?scenario=pro', text: 'To change' },
  { name: 'horses-tonight', url: '/horses?scenario=typical', setUp: (page) => selectOption(page, 'Tonight'), text: 'To change' },
  { name: 'horses-extreme', url: '/horses?scenario=extreme', text: 'To change' },
  { name: 'horses-no-weather', url: '/horses?scenario=pro&weather=offline', text: 'No weather yet' },
  { name: 'horses-lapsed', url: '/horses?scenario=lapsed', text: 'Pro has ended' },
  { name: 'horse-edit', url: '/horse/horse-0?scenario=pro', text: 'Edit horse' },
  { name: 'horse-read-only', url: '/horse/horse-1?scenario=lapsed', text: 'Read-only without Pro' },
  { name: 'horse-upgrade', url: '/horse/new?scenario=free', text: 'Room for every horse' },
  { name: 'horse-missing', url: '/horse/unknown?scenario=free', text: 'no longer here' },

  { name: 'log', url: '/log?scenario=pro', text: 'January' },
  { name: 'log-extreme', url: '/log?scenario=extreme', text: 'January' },
  { name: 'log-empty', url: '/?scenario=free', setUp: createPurchaseStep('/log'), text: 'Nothing logged yet' },
  { name: 'log-entry', url: '/?scenario=pro', setUp: createPressStep('Log'), text: 'How was' },
  { name: 'log-corrupt', url: '/?scenario=pro', setUp: createStorageStep(`localStorage.setItem('withers/log/horse-0', '{')`, '/log'), text: 'Couldn’t open this log' },
  { name: 'log-upgrade', url: '/log?scenario=free', text: 'See Withers Pro' },

  { name: 'settings-free', url: '/settings?scenario=free', text: 'Your yard' },
  { name: 'settings-check-failed', url: '/settings?scenario=pro&billing=fail', text: 'couldn’t be reached' },
  { name: 'place-gps', url: '/place?scenario=free', text: 'follows your phone' },
  { name: 'place-fixed', url: '/place?scenario=pro', text: '52.24° N' },
  { name: 'privacy', url: '/settings/privacy?scenario=free', text: 'No tracking' },
  { name: 'wardrobe', url: '/settings/wardrobe?scenario=pro', text: 'Rain sheet' },
  { name: 'wardrobe-extreme', url: '/settings/wardrobe?scenario=extreme', text: 'Rain sheet' },
  { name: 'wardrobe-empty', url: '/?scenario=free', setUp: createPurchaseStep('/settings/wardrobe'), text: 'No rugs yet' },
  { name: 'wardrobe-upgrade', url: '/settings/wardrobe?scenario=free', text: 'See Withers Pro' },
  { name: 'rug-edit', url: '/rug/rug-3?scenario=pro', text: 'Edit rug' },
  { name: 'reminders', url: '/settings/reminders?scenario=pro', text: 'Next:' },
  { name: 'reminders-denied', url: '/settings/reminders?scenario=extreme&notifications=denied', text: 'Notifications are off' },
  { name: 'reminders-empty', url: '/?scenario=free', setUp: createPurchaseStep('/settings/reminders?notifications=denied'), text: 'No reminders yet' },
  { name: 'reminders-upgrade', url: '/settings/reminders?scenario=free', text: 'See Withers Pro' },
  { name: 'reminder-edit', url: '/reminder/reminder-0?scenario=pro', text: 'Edit reminder' },

  { name: 'paywall', url: '/paywall?scenario=free', text: 'Buy ·' },
  { name: 'paywall-loading', url: '/paywall?scenario=free&billing=slow', text: 'Getting the price' },
  { name: 'paywall-buying', url: '/paywall?scenario=free&billing=slow', setUp: createPressStep('Buy'), text: 'Waiting for the store' },
  { name: 'paywall-no-price', url: '/paywall?scenario=free&billing=offline', text: 'didn’t send a price' },
  { name: 'paywall-cancelled', url: '/paywall?scenario=free&billing=cancel', setUp: createPressStep('Buy'), text: 'Purchase cancelled' },
  { name: 'paywall-failed', url: '/paywall?scenario=free&billing=fail', setUp: createPressStep('Buy'), text: 'didn’t go through' },
  { name: 'paywall-nothing-to-restore', url: '/paywall?scenario=free', setUp: createPressStep('Restore'), text: 'No Pro purchase' },
  { name: 'paywall-not-on-sale', url: '/paywall?scenario=free&billing=unconnected', text: 'not on sale yet' },

  { name: 'storage-error', url: '/?scenario=free', setUp: createStorageStep(`localStorage.setItem('withers/horses', '{')`, '/'), text: 'Couldn’t open your horses' },
  { name: 'not-found', url: '/unknown?scenario=free', text: 'nothing here' },
];

export async function showScreenState(page: Page, origin: string, state: ScreenState) {
  await page.goto(`${origin}${state.url}`);
  await state.setUp?.(page);
  await waitForText(page, state.text);
  await page.waitForFunction(`document.fonts.status === 'loaded'`);
}
