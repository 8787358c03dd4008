import { screen } from '@testing-library/react-native';

import { launchApp, resumeApp } from '../app/launch-app';
import { buildFreeState, buildLiveReading, buildProState } from '../app/stored-state';
import { enterWeather, openTab, pickDateTime, pressButton } from '../app/user-actions';
import { buildRug } from '../builders';
import { BRAMBLE, buildHourlyWeather, JUNO, listTexts } from './support';

const PERIOD_CARD_TEXT = /^(Day|Night|Tonight|Tomorrow)$|feels like/;
const RETURN_TIME_LABEL = 'Time you’re back';

/** For Bramble: 200 g until 09:00, 100 g until 18:00, then heavy through the night. */
const COLD_DAY = {
  '2025-01-10T00:00Z': { tempC: -4 },
  '2025-01-10T09:00Z': { tempC: 0 },
  '2025-01-10T18:00Z': { tempC: -10 },
  '2025-01-11T08:00Z': { tempC: 8 },
};

const weather = buildHourlyWeather(COLD_DAY);
const weatherWithMissingHours = buildHourlyWeather({
  '2025-01-10T00:00Z': { tempC: 0 },
  '2025-01-10T14:00Z': null,
  '2025-01-10T16:00Z': { tempC: -5 },
});

describe('day and night', () => {
  it('uses the day’s maximum and the coming night’s low', async () => {
    await launchApp({ stored: buildProState(), weather });

    expect(listTexts(PERIOD_CARD_TEXT)).toEqual([
      'Day',
      '100 g · feels like 0°',
      'Night',
      '300 g or more · feels like −10°',
    ]);
  });

  it('reads Tonight, then Tomorrow, after 18:00', async () => {
    const time = '2025-01-10T19:00:00Z';

    await launchApp({ stored: buildProState(), weather: buildHourlyWeather(COLD_DAY, time), time });

    expect(listTexts(PERIOD_CARD_TEXT)).toEqual([
      'Tonight',
      '300 g or more · feels like −10°',
      'Tomorrow',
      'feels like 8°',
    ]);
  });

  it('uses a manual reading’s low with the same wind and rain, and says so', async () => {
    await launchApp({ stored: buildProState(), weather });

    await enterWeather({ temperature: '8', low: '3', wind: '13', isRaining: true });

    expect(listTexts(PERIOD_CARD_TEXT)).toEqual([
      'Day',
      '100 g · feels like 0°',
      'Night',
      '200 g · feels like −5°',
    ]);
    expect(screen.getByText(/^From the weather you entered\./)).toBeVisible();
  });

  it('falls back to the daily records when the forecast has no hours', async () => {
    await launchApp({ stored: buildProState() });

    // 6 °C by day and −1 °C by night, each less 4.25 °C for a wind of 22 km/h.
    expect(listTexts(PERIOD_CARD_TEXT)).toEqual([
      'Day',
      'feels like 2°',
      'Night',
      '200 g · feels like −5°',
    ]);
  });
});

describe('next 24 hours', () => {
  it('gives a screen reader the chart as sentences', async () => {
    await launchApp({ stored: buildProState(), weather });

    expect(screen.getByRole('img', { name: /^Feels coldest/ })).toHaveAccessibleName(
      'Feels coldest, −10°, at 18:00 and mildest, 0°, at 09:00. Now to 09:00: Medium, 200 g. ' +
        '09:00 to 18:00: Light, 100 g. 18:00 to 07:00: Heavy, 300 g or more.',
    );
  });

  it('names the hours that the forecast lacks', async () => {
    await launchApp({ stored: buildProState(), weather: weatherWithMissingHours });

    expect(screen.getByRole('img', { name: /14:00 to 16:00: No forecast\./ })).toBeVisible();
  });
});

describe('turnout plan', () => {
  it('defaults to 17:00 and says when the best single rug will be too cool', async () => {
    await launchApp({ stored: buildProState(), weather });

    expect(screen.getByLabelText(RETURN_TIME_LABEL)).toHaveTextContent('17:00');
    expect(screen.getByText('Light, 100 g')).toBeVisible();
    expect(screen.getByText(/cool until 09:00$/)).toBeVisible();
  });

  it('defaults to 07:00 once 17:00 is under 2 hours away', async () => {
    const time = '2025-01-10T15:30:00Z';

    await launchApp({ stored: buildProState(), weather: buildHourlyWeather(COLD_DAY, time), time });

    expect(screen.getByLabelText(RETURN_TIME_LABEL)).toHaveTextContent('07:00');
  });

  it('names an owned rug for a changed time', async () => {
    await launchApp({ stored: buildProState({ rugs: [buildRug()] }), weather });

    await pickDateTime(RETURN_TIME_LABEL, '2025-01-10T09:00');

    expect(screen.getByText('Navy turnout, 200 g')).toBeVisible();
    expect(screen.getByText('Suits the whole time')).toBeVisible();
  });

  it('records its rug in one tap, and Today keeps its verdict with a note until then', async () => {
    await launchApp({ stored: buildProState(), weather });

    await pressButton('I put this on');
    expect(screen.getByText('Now · Bramble · Wearing 100 g since 07:00')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Change the rug' })).toBeVisible();
    expect(screen.getByText('Chosen to last until 17:00')).toBeVisible();

    await resumeApp({ time: '2025-01-10T17:00:00Z' });
    expect(screen.queryByText(/^Chosen to last/)).toBeNull();
  });

  it('keeps the horse out of "To change" once its rug is recorded', async () => {
    await launchApp({ stored: buildProState({ horses: [BRAMBLE, JUNO] }), weather });
    await pressButton('I put this on');

    await openTab('Horses');

    expect(screen.getByRole('heading', { name: 'To change · 1' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Done for Bramble' })).toBeNull();
  });

  it('advises only up to the first hour that the forecast lacks', async () => {
    await launchApp({ stored: buildProState(), weather: weatherWithMissingHours });
    expect(screen.getByText(/^The forecast doesn’t cover every hour/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'I put this on' })).toBeNull();

    await pickDateTime(RETURN_TIME_LABEL, '2025-01-10T14:00');

    expect(screen.getByRole('button', { name: 'I put this on' })).toBeVisible();
  });
});

it('explains the absence of the chart and the plan under a manual reading', async () => {
  await launchApp({ stored: buildProState(), weather });

  await enterWeather({ temperature: '8' });

  expect(screen.getByText(/there is no hour-by-hour view or plan/)).toBeVisible();
  expect(screen.queryByText(/^Next 24 hours|^Can’t get back/)).toBeNull();
});

it('shows a notice instead of periods, chart and plan without a forecast', async () => {
  const stored = buildProState({ readings: { live: buildLiveReading() } });

  await launchApp({ stored, isOnline: false });

  expect(screen.getByText(/appear once Withers has a recent hourly forecast/)).toBeVisible();
  expect(screen.queryByText(/^Night$|^Next 24 hours|^Can’t get back/)).toBeNull();
});

it('offers a free user Pro instead of periods, chart and plan', async () => {
  await launchApp({ stored: buildFreeState(), weather });

  expect(screen.getByRole('button', { name: /^Plan the day and night/ })).toBeVisible();
  expect(screen.queryByText(/^Night$|^Next 24 hours|^Can’t get back/)).toBeNull();
});
