import { screen } from '@testing-library/react-native';

import { unconnectedBilling } from '@/features/billing/data/unconnected-billing';
import { SLOW_BILLING_MS, type BillingMode } from '@dev/stand-ins/fake-billing';

import { listForecastRows } from '../app/forecast-rows';
import { advanceTime, createDevice, launchApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { fillHorseForm, openTab, pressButton } from '../app/user-actions';

const BUY_LABEL = 'Buy · €14.99 a year';

async function openPaywall(billing: BillingMode) {
  const device = await launchApp({ stored: buildFreeState(), billing, url: '/forecast' });
  await pressButton('See Withers Pro');
  return device;
}

function expectUnlockedForecast() {
  expect(listForecastRows()).toHaveLength(7);
}

it('waits for the price and the purchase, then returns to the unlocked screen', async () => {
  await openPaywall('slow');
  expect(screen.getByRole('button', { name: 'Getting the price' })).toBeBusy();

  await advanceTime(SLOW_BILLING_MS);
  await pressButton(BUY_LABEL);
  expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();

  await advanceTime(SLOW_BILLING_MS);
  expectUnlockedForecast();
});

it('offers a retry when the price is unavailable', async () => {
  const { billing } = await openPaywall('offline');
  expect(screen.getByText(/^The store didn’t send a price/)).toBeVisible();

  billing.setMode('success');
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('stays on the free tier after a cancelled purchase', async () => {
  await openPaywall('cancel');

  await pressButton(BUY_LABEL);
  expect(screen.getByText('Purchase cancelled. You haven’t been charged.')).toBeVisible();

  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'See the week’s rugs' })).toBeVisible();
});

it('allows a retry after a failed purchase', async () => {
  const { billing } = await openPaywall('fail');
  await pressButton(BUY_LABEL);
  expect(screen.getByText(/^The purchase didn’t go through/)).toBeVisible();

  billing.setMode('success');
  await pressButton(BUY_LABEL);

  expectUnlockedForecast();
});

it.each([
  ['success', 'No Pro purchase was found for this store account.'],
  ['fail', 'The store couldn’t be reached. Try again in a moment.'],
] as const)('explains an unsuccessful restore in billing mode "%s"', async (mode, message) => {
  await openPaywall(mode);

  await pressButton('Restore purchase');

  expect(screen.getByText(message)).toBeVisible();
});

it('continues to the horse editor after a purchase that began with "Add horse"', async () => {
  await launchApp({ stored: buildFreeState() });
  await openTab('Horses');
  await pressButton('Add horse');

  await pressButton(BUY_LABEL);
  await fillHorseForm({ name: 'Juno' });
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'To change · 2' })).toBeVisible();
});

it('says that Pro is not on sale while no store is connected', async () => {
  const device = createDevice();
  Object.assign(device.billing, unconnectedBilling);

  await launchApp({ stored: buildFreeState(), device, url: '/paywall' });

  expect(screen.getByText(/^Pro is not on sale yet/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

it.each([
  ['/forecast', 'See the week’s rugs'],
  ['/forecast-day?date=2025-01-10&horseId=horse-1', 'See the week’s rugs'],
  ['/horse/new', 'Room for every horse'],
  ['/log', 'Learn how your horse runs'],
  ['/log-entry/new', 'Learn how your horse runs'],
  ['/log-entry/entry-1', 'Learn how your horse runs'],
  ['/settings/wardrobe', 'Name the rug to fetch'],
  ['/rug/new', 'Name the rug to fetch'],
  ['/rug/rug-1', 'Name the rug to fetch'],
  ['/settings/reminders', 'Never miss a change'],
  ['/reminder/new', 'Never miss a change'],
  ['/reminder/reminder-1', 'Never miss a change'],
])('shows a free user the upgrade prompt at %s', async (url, title) => {
  await launchApp({ stored: buildFreeState(), url });

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.getByRole('button', { name: 'See Withers Pro' })).toBeVisible();
});
