import { createFakeWeatherSource, FIXED_CURRENT_WEATHER } from './fake-weather-source';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('returns seven days from 2025-01-10 by default', async () => {
  const records = await createFakeWeatherSource().getDaily(52.24, 0.41);

  expect(records.map(({ date }) => date)).toEqual(
    [10, 11, 12, 13, 14, 15, 16].map((dayOfMonth) => `2025-01-${dayOfMonth}`),
  );
});

it('merges setCurrent into the current record', async () => {
  const source = createFakeWeatherSource({ current: { raining: true } });
  source.setCurrent({ tempC: 9 });

  await expect(source.getCurrent(52.24, 0.41)).resolves.toEqual({
    ...FIXED_CURRENT_WEATHER,
    raining: true,
    tempC: 9,
  });
});

it('records the coordinates of each call', async () => {
  const source = createFakeWeatherSource();

  await Promise.all([source.getCurrent(1, 2), source.getDaily(3, 4)]);

  expect(source.currentRequests).toEqual([{ lat: 1, lon: 2 }]);
  expect(source.dailyRequests).toEqual([{ lat: 3, lon: 4 }]);
});

it('rejects in error mode', async () => {
  const source = createFakeWeatherSource({ mode: 'error' });

  await expect(source.getDaily(52.24, 0.41)).rejects.toThrow('HTTP 500');
});

it.each([
  ['delay', 'fulfilled', 3_000],
  ['timeout', 'rejected', 10_000],
] as const)('in %s mode is %s after %d ms', async (mode, status, durationMs) => {
  const source = createFakeWeatherSource();
  source.setMode(mode);
  const handleSettled = jest.fn();
  void Promise.allSettled([source.getCurrent(52.24, 0.41)]).then(handleSettled);

  await jest.advanceTimersByTimeAsync(durationMs - 1);
  expect(handleSettled).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleSettled).toHaveBeenCalledWith([expect.objectContaining({ status })]);
});
