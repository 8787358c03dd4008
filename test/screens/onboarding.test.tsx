import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '../app/launch-app';
import { fillHorseForm, pressButton } from '../app/user-actions';

async function addFirstHorse() {
  await pressButton('Add my horse');
  await fillHorseForm();
  await pressButton('Save');
}

it('needs only the welcome screen, the editor and an explained location prompt', async () => {
  const { locationProvider, weatherSource } = await launchApp();
  const requestPermission = jest.spyOn(locationProvider, 'requestPermission');

  await addFirstHorse();
  expect(screen.getByText('Your location is used only to fetch the forecast')).toBeVisible();
  expect(requestPermission).not.toHaveBeenCalled();
  expect(weatherSource.currentRequests).toEqual([]);

  await pressButton('Use my location');
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it.each(['Use my location', 'Not now'])(
  'lands on Today with a manual place and manual weather after "%s" without permission',
  async (buttonName) => {
    await launchApp({ location: 'denied' });
    await addFirstHorse();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter weather' })).toBeVisible();
  },
);

it('resumes at the location prompt after a stop, and is not repeated once complete', async () => {
  await launchApp();
  await addFirstHorse();

  await relaunchApp();
  await pressButton('Use my location');
  await relaunchApp();

  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it.each(['/settings/reminders', '/manual-weather'])(
  'shows the welcome screen for a link to %s',
  async (url) => {
    await launchApp({ url });

    expect(screen.getByRole('button', { name: 'Add my horse' })).toBeVisible();
  },
);

it('continues to the location prompt after a link to the horse editor', async () => {
  await launchApp({ url: '/horse/new' });

  await fillHorseForm();
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeVisible();
});

it('leads from an unknown link to the welcome screen before onboarding', async () => {
  await launchApp({ url: '/no-such-route' });

  await pressButton('Go to Today');

  expect(screen.getByRole('button', { name: 'Add my horse' })).toBeVisible();
});
