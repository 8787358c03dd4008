import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { listForecastRows } from '../app/forecast-rows';
import { advanceTime, launchApp } from '../app/launch-app';
import { buildProState, readStoredHorses } from '../app/stored-state';
import {
  enterWeather,
  logFeedback,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../app/user-actions';
import { buildHorse, buildRug } from '../builders';
import { observeDeliveries } from '../fakes/notification-delivery';

const thoroughbredAndNative = buildProState({
  horses: [
    buildHorse({ id: 'juno', name: 'Juno', clip: 'full', breed: 'thoroughbred_arab' }),
    buildHorse({ id: 'fudge', name: 'Fudge', clip: 'none', breed: 'native_pony' }),
  ],
});

it('check 3: in the fixed fake weather the thoroughbred gets 200 g and the native no rug', async () => {
  await launchApp({ stored: thoroughbredAndNative });
  expect(screen.getByText('Medium, 200 g')).toBeVisible();

  await selectOption('Fudge');

  expect(screen.getByRole('heading', { name: 'Leave the rug off' })).toBeVisible();
});

it('check 3: at a calm, sunless 4 °C the thoroughbred gets 200 g and the native no rug', async () => {
  await launchApp({ stored: thoroughbredAndNative, isOnline: false });
  await enterWeather({ temperature: '4' });
  expect(screen.getByText('Medium, 200 g')).toBeVisible();

  await selectOption('Fudge');

  expect(screen.getByRole('heading', { name: 'Leave the rug off' })).toBeVisible();
});

it('check 6: three "too cold" entries give an offset of 1.5 and a heavier target', async () => {
  await launchApp({ stored: buildProState(), weather: { current: { tempC: 2 } } });
  expect(screen.getByText('Light, 100 g')).toBeVisible();

  await logFeedback('Too cold');
  await logFeedback('Too cold');
  await logFeedback('Too cold');

  expect(await readStoredHorses()).toMatchObject([{ comfortOffsetC: 1.5 }]);
  expect(screen.getByText('Medium, 200 g')).toBeVisible();
});

it('check 7: a 200 g target names the 220 g "Winter stable"', async () => {
  const rugs = [buildRug({ name: 'Winter stable', fillG: 220, waterproof: false })];

  await launchApp({ stored: buildProState({ rugs }), weather: { current: { tempC: 0 } } });

  expect(screen.getByText('Winter stable · Medium, 220 g')).toBeVisible();
});

it('check 8: Forecast shows 7 rows, each with a day and a night verdict', async () => {
  await launchApp({ stored: buildProState() });

  await openTab('Forecast');

  const row = expect.stringMatching(/Day: No rug \| Night: Medium, 200 g$/);
  expect(listForecastRows()).toEqual(Array(7).fill(row));
});

it('check 9: a flip reminder fires after a minute, and not after its horse is deleted', async () => {
  const { notificationScheduler } = await launchApp({ stored: buildProState() });
  const deliveries = observeDeliveries(notificationScheduler);
  await openTab('Settings');
  await pressButton(/^Reminders/);
  await pressButton('Add reminder');
  await pickDateTime('Time', '2025-01-10T07:01');
  await pressButton('Save');

  await advanceTime(millisecondsInMinute);
  expect(deliveries).toMatchObject([
    { title: 'Bramble', body: 'Time to take the rug off and refit it.' },
  ]);

  await openTab('Horses');
  await pressButton('Delete Bramble');
  jest.setSystemTime(new Date('2025-01-11T06:58:00Z'));
  await advanceTime(5 * millisecondsInMinute);
  expect(deliveries).toHaveLength(1);
});
