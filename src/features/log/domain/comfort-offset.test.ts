import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildHorse, buildLogEntry } from '@test/builders';

import { computeComfortOffsetC, resetComfortOffset } from './comfort-offset';
import { FEEDBACK_VALUES, type LogEntry } from './log-entry';

function buildEntries(feedback: LogEntry['feedback'], count: number, offsetResetCount = 0) {
  return Array.from({ length: count }, () => buildLogEntry({ feedback, offsetResetCount }));
}

describe('computeComfortOffsetC', () => {
  it.each([
    ['cold', 0, 0],
    ['cold', 3, 1.5],
    ['warm', 3, -1.5],
    ['fine', 3, 0],
    ['cold', 9, 4],
    ['warm', 9, -4],
  ] as const)('for %s logged %d times on one day is %d °C', (feedback, count, expectedC) => {
    const horse = buildHorse({ comfortOffsetC: 2 });
    expect(computeComfortOffsetC(horse, buildEntries(feedback, count))).toBe(expectedC);
  });

  it('clamps at each step in creation order, whatever the dates', () => {
    const backdatedEntry = buildLogEntry({ feedback: 'warm', date: '2020-01-01' });
    const entries = [...buildEntries('cold', 12), backdatedEntry];
    expect(computeComfortOffsetC(buildHorse(), entries)).toBe(3.5);
  });

  it('counts only the entries created since the last reset', () => {
    const horse = resetComfortOffset(buildHorse());
    const entries = [
      ...buildEntries('cold', 4),
      ...buildEntries('warm', 1, horse.offsetResetCount),
    ];
    expect(computeComfortOffsetC(horse, entries)).toBe(-0.5);
  });

  it('stays within ±4 °C under any sequence of add, edit, delete and reset', () => {
    // Adding in batches makes most sequences reach a limit.
    const operationArbitrary = fc.record({
      kind: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'reset'),
      feedback: fc.constantFrom(...FEEDBACK_VALUES),
      count: fc.integer({ min: 1, max: 12 }),
      position: fc.nat(),
    });
    const property = fc.property(fc.array(operationArbitrary, { minLength: 1 }), (operations) => {
      let horse = buildHorse();
      const entries: LogEntry[] = [];
      for (const { kind, feedback, count, position } of operations) {
        const index = position % Math.max(1, entries.length);
        const entry = entries[index];
        if (kind === 'add') entries.push(...buildEntries(feedback, count, horse.offsetResetCount));
        if (kind === 'edit' && entry) entries[index] = { ...entry, feedback };
        if (kind === 'delete') entries.splice(index, 1);
        if (kind === 'reset') horse = resetComfortOffset(horse);
        horse = { ...horse, comfortOffsetC: computeComfortOffsetC(horse, entries) };
        expect(Math.abs(horse.comfortOffsetC)).toBeLessThanOrEqual(kind === 'reset' ? 0 : 4);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('resetComfortOffset', () => {
  it('sets the offset to 0', () => {
    expect(resetComfortOffset(buildHorse({ comfortOffsetC: 2.5 })).comfortOffsetC).toBe(0);
  });
});
