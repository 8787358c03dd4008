import { screen } from '@testing-library/react-native';
import { millisecondsInMinute, secondsInHour } from 'date-fns/constants';

import { getLogStore } from '@/features/log/data/log-store';
import type { HourlyRecord } from '@/features/weather/domain/forecast';
import type { DailyRecord } from '@/features/weather/domain/weather-source';
import { readStore } from '@/infrastructure/storage/store';

import { listForecastRows } from '../app/forecast-rows';
import { advanceTime, applyChange, launchApp, resumeApp } from '../app/launch-app';
import { buildFreeState, buildProState } from '../app/stored-state';
import { enterWeather, logFeedback, openTab } from '../app/user-actions';
import { buildHorse, buildReminder } from '../builders';
import { FIXED_DAILY_RECORDS } from '../fakes/fake-weather-source';
import { buildForecastDay, buildHours } from '../weather-builders';
import { openReminders } from './navigation-actions';
import { POPULATED_STATE } from './populated-state';

const STALE_WARNING = 'Weather may be out of date';

/** The same as the default of buildHours. */
const MILD_WEATHER = { tempC: 10, windKmh: 0, radiationWm2: 0, overnightLowC: 10 };

/** 48 hours from 00:00 UTC on `date`, with rain that needs a rug from `rainStartTime`. */
function buildRainyDay(date: string, rainStartTime: string, utcOffsetHours: number): DailyRecord[] {
  const hourlyRecords = buildHours(`${date}T00:00:00Z`, 48).map((hour): HourlyRecord =>
    hour.startMs < Date.parse(rainStartTime) ? hour : { ...hour, precipMm: 2 },
  );
  const utcOffsetSeconds = utcOffsetHours * secondsInHour;
  return [{ ...buildForecastDay({ date }), utcOffsetSeconds, hourlyRecords }];
}

describe('at midnight with the app open', () => {
  beforeEach(() => {
    const time = '2025-01-10T23:59:00Z';
    return launchApp({
      time,
      stored: buildProState({ reminders: [buildReminder()] }),
      weather: { current: { fetchedAt: time } },
    });
  });

  it('Today shows the new date and the weekday of the reading', async () => {
    expect(screen.getByText(/^Fri,? 10 January$/)).toBeVisible();

    await advanceTime(millisecondsInMinute);

    expect(screen.getByText(/^Sat,? 11 January$/)).toBeVisible();
    expect(screen.getByText('Live · updated Fri 23:59')).toBeVisible();
  });

  it('Today still shows the night in progress', async () => {
    await advanceTime(millisecondsInMinute);

    expect(screen.getByText('Tonight')).toBeVisible();
  });

  it('Forecast drops the past day', async () => {
    await openTab('Forecast');

    await advanceTime(millisecondsInMinute);

    expect(listForecastRows()).toHaveLength(6);
    expect(screen.queryByRole('button', { name: 'Fri' })).toBeNull();
  });

  it('a reminder moves from tomorrow to today', async () => {
    await openReminders();
    expect(screen.getByText('Next: tomorrow 17:00')).toBeVisible();

    await advanceTime(millisecondsInMinute);

    expect(screen.getByText('Next: today 17:00')).toBeVisible();
  });

  it('a new log entry has the new date', async () => {
    await advanceTime(millisecondsInMinute);

    await logFeedback('Fine');

    expect(await readStore(getLogStore('horse-1'))).toMatchObject([{ date: '2025-01-11' }]);
  });
});

it.each([
  { date: '2025-03-30', offsetBefore: 1, offsetAfter: 2, before: '11:00', after: '12:00' },
  { date: '2025-10-26', offsetBefore: 2, offsetAfter: 1, before: '12:00', after: '11:00' },
])('forecast times follow the DST change of the yard on $date', async (change) => {
  const { date, offsetBefore, offsetAfter, before, after } = change;
  const rainStartTime = `${date}T10:00:00Z`;
  const { weatherSource } = await launchApp({
    time: `${date}T00:30:00Z`,
    stored: buildFreeState(),
    weather: {
      current: { ...MILD_WEATHER, fetchedAt: `${date}T00:30:00Z` },
      daily: buildRainyDay(date, rainStartTime, offsetBefore),
    },
  });
  expect(screen.getByText(`Rain from ${before}.`)).toBeVisible();

  weatherSource.setCurrent({ fetchedAt: `${date}T01:30:00Z` });
  weatherSource.setDaily(buildRainyDay(date, rainStartTime, offsetAfter));
  await resumeApp({ time: `${date}T01:30:00Z` });

  expect(screen.getByText(`Rain from ${after}.`)).toBeVisible();
  expect(screen.queryByText(STALE_WARNING)).toBeNull();
});

describe('after the clock is set back', () => {
  const EARLIER_TIME = '2025-01-10T05:00:00Z';

  it('a live reading is stale and still gives a verdict', async () => {
    const { connectivity } = await launchApp({ stored: buildFreeState() });
    await applyChange(() => connectivity.setOnline(false));

    await resumeApp({ time: EARLIER_TIME });

    expect(screen.getByText(STALE_WARNING)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Put a rug on' })).toBeVisible();
  });

  it('newly entered weather takes precedence over a reading dated later', async () => {
    const { connectivity } = await launchApp({ stored: buildFreeState() });
    await applyChange(() => connectivity.setOnline(false));
    await resumeApp({ time: EARLIER_TIME });

    await enterWeather({ temperature: '7' });

    expect(screen.getByText('Manual · updated 05:00')).toBeVisible();
    expect(screen.queryByText(STALE_WARNING)).toBeNull();
  });

  it('a log entry made after a reset still counts', async () => {
    const horses = [buildHorse({ offsetResetCount: 1 })];
    await launchApp({ stored: buildProState({ horses }) });
    await resumeApp({ time: '2024-12-01T07:00:00Z' });

    await logFeedback('Too cold');

    expect(screen.getByText('Runs 0.5° cold, from your log')).toBeVisible();
  });

  it('a rug chosen for a turnout does not last for days', async () => {
    const horses = [buildHorse({ currentRugWeightG: 100, rugChosenUntil: '2025-01-10T17:00:00Z' })];
    await launchApp({ stored: buildProState({ horses }) });
    expect(screen.getByText('Chosen to last until 17:00')).toBeVisible();

    await resumeApp({ time: '2025-01-03T07:00:00Z' });

    expect(screen.queryByText(/^Chosen to last/)).toBeNull();
  });
});

describe('with the device in UTC on Friday 07:00 and the yard on Thursday 23:00', () => {
  const utcOffsetSeconds = -8 * secondsInHour;
  const daily = [buildForecastDay({ date: '2025-01-09' }), ...FIXED_DAILY_RECORDS.slice(0, 6)].map(
    (record) => ({ ...record, utcOffsetSeconds }),
  );

  it('Today shows the date and periods of the yard, and says so', async () => {
    await launchApp({ stored: buildProState(), weather: { daily } });

    expect(screen.getByText(/^Thu,? 9 January$/)).toBeVisible();
    expect(screen.getByText('Tomorrow')).toBeVisible();
    expect(screen.getByText('Forecast times are local to the yard.')).toBeVisible();
  });

  it('Forecast starts on the day of the yard', async () => {
    await launchApp({ stored: buildProState(), weather: { daily }, url: '/forecast' });

    const [firstRow, secondRow] = listForecastRows();
    expect(firstRow).toMatch(/^Today /);
    expect(secondRow).toMatch(/^Fri /);
  });

  it('the forecast alert is in the time of the yard', async () => {
    const rainyDay = buildRainyDay('2025-01-10', '2025-01-10T14:00:00Z', -8);

    await launchApp({
      stored: buildFreeState(),
      weather: { current: MILD_WEATHER, daily: rainyDay },
    });

    expect(screen.getByText('Rain from 06:00.')).toBeVisible();
  });

  it('a reminder stays on the device clock', async () => {
    const stored = buildProState({ reminders: [buildReminder({ timeLocal: '06:00' })] });
    const { notificationScheduler } = await launchApp({ stored, weather: { daily } });

    await openReminders();

    expect(screen.getByText('Next: tomorrow 06:00')).toBeVisible();
    expect(await notificationScheduler.listScheduled()).toMatchObject([{ hour: 6, minute: 0 }]);
  });
});

describe('on a return to the foreground with the clock set back', () => {
  const EARLIER_TIME = '2025-01-10T05:00:00Z';

  it('a live reading is fetched again', async () => {
    const { weatherSource } = await launchApp({ stored: buildFreeState() });
    weatherSource.setCurrent({ fetchedAt: EARLIER_TIME });

    await resumeApp({ time: EARLIER_TIME });

    expect(screen.getByText('Live · updated 05:00')).toBeVisible();
  });

  it('a manual reading no longer pauses fetches', async () => {
    const { weatherSource } = await launchApp({ stored: buildFreeState() });
    await enterWeather({ temperature: '7' });
    weatherSource.setCurrent({ fetchedAt: EARLIER_TIME });

    await resumeApp({ time: EARLIER_TIME });

    expect(screen.getByText('Live · updated 05:00')).toBeVisible();
  });

  it('the entitlement is still checked', async () => {
    const { billing } = await launchApp({ stored: POPULATED_STATE, url: '/horses' });
    billing.setMode('lapse');

    await resumeApp({ time: EARLIER_TIME });

    expect(screen.getByText('Pro has ended.')).toBeVisible();
  });

  it('the notification permission is still checked', async () => {
    const { notificationScheduler } = await launchApp({ stored: POPULATED_STATE });
    await openReminders();
    notificationScheduler.setPermission(false);

    await resumeApp({ time: EARLIER_TIME });

    expect(screen.getByText('Notifications are off.')).toBeVisible();
  });
});
