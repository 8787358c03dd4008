import { createManualReading, isRefetchDue, isStale } from './weather-reading';

const record = { fetchedAt: '2025-01-10T07:00:00.000Z' };

function getTimeMs(time: string): number {
  return Date.parse(`2025-01-10T${time}Z`);
}

describe('a record fetched at 07:00', () => {
  it.each([
    ['07:00:00', false],
    ['10:00:00', false],
    ['10:00:01', true],
  ])('at %s is stale: %p', (time, expected) => {
    expect(isStale(record, getTimeMs(time))).toBe(expected);
  });

  it.each([
    ['07:30:00', false],
    ['07:30:01', true],
  ])('at %s is due for a refetch: %p', (time, expected) => {
    expect(isRefetchDue(record, getTimeMs(time))).toBe(expected);
  });

  it('is stale and due for a refetch after the clock is set back', () => {
    expect(isStale(record, getTimeMs('06:59'))).toBe(true);
    expect(isRefetchDue(record, getTimeMs('06:59'))).toBe(true);
  });
});

describe('isRefetchDue', () => {
  it('is true without a record', () => {
    expect(isRefetchDue(null, getTimeMs('07:00'))).toBe(true);
  });
});

describe('createManualReading', () => {
  it('has no coordinates, and no radiation to override the entered sun', () => {
    const weather = {
      tempC: 2,
      windKmh: 30,
      raining: true,
      sun: 'some',
      overnightLowC: -1,
    } as const;
    expect(createManualReading(weather, { id: 'manual-1', nowMs: getTimeMs('07:00') })).toEqual({
      ...weather,
      id: 'manual-1',
      source: 'manual',
      fetchedAt: record.fetchedAt,
      lat: null,
      lon: null,
      precipMm: 0,
      radiationWm2: null,
    });
  });
});
