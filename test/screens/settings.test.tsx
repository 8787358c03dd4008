import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '../app/launch-app';
import { buildFreeState, buildProState, readStoredHorses } from '../app/stored-state';
import { fillHorseForm, openTab, pressButton, selectOption } from '../app/user-actions';
import { buildReminder, buildRug } from '../builders';
import { rejectNextConfirmation, US_LOCALE } from './support';

const url = '/settings';

it('converts Today to the chosen units, and keeps them after a restart', async () => {
  await launchApp({ stored: buildFreeState(), weather: { current: { windKmh: 25 } }, url });

  await selectOption('°F');
  await selectOption('mph');
  await relaunchApp();

  expect(screen.getByText('Feels like 30.2°F')).toBeVisible();
  expect(screen.getByText('wind −9°')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Wind: 16 mph' })).toBeVisible();
});

it.each([
  ['US', ['°F', 'mph', 'Blanket']],
  ['CA', ['°C', 'km/h', 'Blanket']],
  ['GB', ['°C', 'mph', 'Rug']],
  ['AU', ['°C', 'km/h', 'Rug']],
])('defaults a device in %s to %j', async (regionCode, expectedOptions) => {
  const locale = { languageTag: `en-${regionCode}`, regionCode, uses24HourClock: null };

  await launchApp({ stored: buildFreeState(), locale, url });

  for (const name of expectedOptions) expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('uses North American words on Today, in Settings and in the horse editor', async () => {
  await launchApp({ stored: buildProState(), locale: US_LOCALE });
  expect(screen.getByRole('heading', { name: 'Put a blanket on' })).toBeVisible();
  expect(screen.queryByText(/\b(rugs?|yard)\b/i)).toBeNull();

  await openTab('Settings');
  expect(screen.getByRole('heading', { name: 'Your barn' })).toBeVisible();

  await openTab('Horses');
  await pressButton(/^Bramble/);
  expect(screen.getByRole('radio', { name: 'Body clip' })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Run-in or stall/ })).toBeVisible();
});

it('switches the wording of screens and scheduled notifications', async () => {
  const stored = buildProState({ reminders: [buildReminder()] });
  const { notificationScheduler } = await launchApp({ stored, url });

  await selectOption('Blanket');
  await openTab('Today');

  expect(screen.getByRole('heading', { name: 'Put a blanket on' })).toBeVisible();
  expect(await notificationScheduler.listScheduled()).toMatchObject([
    { body: 'Time to take the blanket off and refit it.' },
  ]);
});

it('returns to Settings from a linked privacy screen', async () => {
  await launchApp({ stored: buildFreeState(), url: '/settings/privacy' });
  expect(screen.getByText('Your data stays on this phone')).toBeVisible();

  await pressButton('Back to Settings');

  expect(screen.getByText(/does not replace veterinary advice/)).toBeVisible();
});

describe('Delete all data', () => {
  const stored = buildProState({ rugs: [buildRug()], reminders: [buildReminder()] });

  it('changes nothing when cancelled', async () => {
    const device = await launchApp({ stored, url });

    rejectNextConfirmation(device);
    await pressButton('Delete all data');

    expect(await readStoredHorses()).toHaveLength(1);
    expect(await device.notificationScheduler.listScheduled()).toHaveLength(1);
  });

  it('cancels notifications', async () => {
    const { notificationScheduler } = await launchApp({ stored, url });

    await pressButton('Delete all data');

    expect(await notificationScheduler.listScheduled()).toEqual([]);
  });

  it('rechecks the entitlement, so a subscriber starts again with Pro and no rugs', async () => {
    await launchApp({ stored, url });

    await pressButton('Delete all data');
    await pressButton('Add my horse');
    await fillHorseForm();
    await pressButton('Save');
    await pressButton('Use my location');

    expect(screen.getByRole('button', { name: /^Add your rugs/ })).toBeVisible();
  });
});
