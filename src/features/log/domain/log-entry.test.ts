import { buildLogEntry } from '@test/builders';

import { logEntrySchema, sortNewestFirst } from './log-entry';

describe('sortNewestFirst', () => {
  it('sorts by descending date, then by descending creation order', () => {
    const entries = [
      buildLogEntry({ id: 'a', date: '2025-01-09' }),
      buildLogEntry({ id: 'b', date: '2025-01-10' }),
      buildLogEntry({ id: 'c', date: '2024-12-31' }),
      buildLogEntry({ id: 'd', date: '2025-01-09' }),
    ];
    expect(sortNewestFirst(entries).map(({ id }) => id)).toEqual(['b', 'd', 'a', 'c']);
  });
});

describe('logEntrySchema', () => {
  it.each([null, 0])('keeps a rugWeightG of %p', (rugWeightG) => {
    expect(logEntrySchema.parse(buildLogEntry({ rugWeightG })).rugWeightG).toBe(rugWeightG);
  });
});
