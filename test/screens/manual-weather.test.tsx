import { screen } from '@testing-library/react-native';

import { launchApp } from '../app/launch-app';
import { buildFreeState } from '../app/stored-state';
import { enterWeather, fillField, pressButton, selectOption } from '../app/user-actions';
import { expectFieldError, rejectNextConfirmation, US_LOCALE } from './support';

async function openManualWeather(options: Parameters<typeof launchApp>[0] = {}) {
  const device = await launchApp({ stored: buildFreeState(), ...options });
  await pressButton('Enter weather');
  return device;
}

it('is prefilled from the current reading', async () => {
  await openManualWeather();

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('4°C');
  expect(screen.getByLabelText('Overnight low')).toHaveDisplayValue('−1°C');
  expect(screen.getByLabelText('Wind')).toHaveDisplayValue('22');
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Some' })).toBeChecked();
});

it('steps below zero without a minus key', async () => {
  await openManualWeather({ weather: { current: { tempC: 0 } } });

  await pressButton('Decrease Temperature');
  await pressButton('Increase Overnight low');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('−1°C');
  expect(screen.getByLabelText('Overnight low')).toHaveDisplayValue('0°C');
});

it('previews the verdict for a wind preset', async () => {
  await openManualWeather();
  expect(screen.getByText('Bramble: Light, 100 g')).toBeVisible();

  await selectOption('Gale');

  // Wind chill is capped at 8 °C.
  expect(screen.getByText('Bramble: Medium, 200 g')).toBeVisible();
  expect(screen.getByText('Feels like −4°C')).toBeVisible();
});

it('accepts a decimal comma, a true minus, a plus and surrounding spaces', async () => {
  await launchApp({ stored: buildFreeState(), isOnline: false });

  await enterWeather({ temperature: ' 2,5 ', low: '−3', wind: '+4' });

  for (const name of ['Air: 2.5°', 'Low: −3°', 'Wind: 4 km/h']) {
    expect(screen.getByRole('img', { name })).toBeVisible();
  }
});

it('reads and shows values in °F and mph on a US device', async () => {
  await launchApp({ stored: buildFreeState(), isOnline: false, locale: US_LOCALE });

  await enterWeather({ temperature: '17', wind: '3', isRaining: true });

  expect(screen.getByText('Feels like 6.2°F')).toBeVisible();
  expect(screen.getByText('wet −10.8°')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Wind: 3 mph' })).toBeVisible();
});

it('rejects blank and out-of-range input in °C and km/h, and keeps the rest', async () => {
  await launchApp({ stored: buildFreeState() });

  await enterWeather({ temperature: '', low: '-7', wind: '151', isRaining: true });

  expectFieldError('Temperature', 'Enter a number from −40 to 50 °C');
  expectFieldError('Wind', 'Enter a number from 0 to 150 km/h');
  expect(screen.getByLabelText('Overnight low')).toHaveDisplayValue('-7');
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
  expect(screen.getByText('Complete the fields to see the answer')).toBeVisible();
});

it('rejects blank and out-of-range input in °F and mph, and keeps the rest', async () => {
  await launchApp({ stored: buildFreeState(), locale: US_LOCALE });

  await enterWeather({ temperature: '122', low: '123', wind: '' });

  expectFieldError('Overnight low', 'Enter a number from −40 to 122 °F');
  expectFieldError('Wind', 'Enter a number from 0 to 93 mph');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('122');
  expect(screen.getAllByText(/^Enter a number/)).toHaveLength(2);
});

it('returns to live weather when the reading is cleared', async () => {
  await launchApp({ stored: buildFreeState() });
  await enterWeather({ temperature: '-5' });

  await pressButton('Enter weather');
  await pressButton('Clear manual weather');

  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
  expect(screen.getByText('Light, 100 g')).toBeVisible();
});

it('discards typed input only after confirmation', async () => {
  const device = await openManualWeather();
  await fillField('Temperature', '-9');

  rejectNextConfirmation(device);
  await pressButton('Cancel');
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('-9');

  await pressButton('Cancel');
  expect(screen.getByText('Live · updated 07:00')).toBeVisible();
});
