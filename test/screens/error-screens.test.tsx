import { screen } from '@testing-library/react-native';

import { createDevice, launchApp } from '../app/launch-app';
import { buildFreeState, buildProState } from '../app/stored-state';
import { pressButton } from '../app/user-actions';

it('leads from an unknown link to Today', async () => {
  await launchApp({ stored: buildFreeState(), url: '/no-such-route' });
  expect(screen.getByRole('heading', { name: 'There’s nothing here' })).toBeVisible();

  await pressButton('Go to Today');

  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('explains a link to a deleted record', async () => {
  await launchApp({ stored: buildProState(), url: '/horse/deleted-horse' });
  expect(screen.getByRole('heading', { name: 'This is no longer here' })).toBeVisible();

  await pressButton('Go back');

  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});

it('shows the error boundary when a component throws, and recovers on retry', async () => {
  const device = createDevice();
  const subscribe = jest.spyOn(device.connectivity, 'subscribe').mockImplementation(() => {
    throw new Error('connectivity.subscribe failed.');
  });
  // React logs the error that a boundary catches.
  const consoleError = jest.mocked(console.error).mockImplementationOnce(() => undefined);

  await launchApp({ stored: buildFreeState(), device });
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  expect(consoleError).toHaveBeenCalledTimes(1);

  consoleError.mockClear();
  subscribe.mockRestore();
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
});
