import { buildHorse } from '@test/builders';

import { applyRugState, getChosenUntilMs, getRugState } from './rug-state';

describe('applyRugState', () => {
  const first = buildHorse({ id: 'first' });
  const second = buildHorse({ id: 'second', currentRugId: 'rug-1', currentRugWeightG: 200 });

  it('changes only the given horse', () => {
    const state = {
      currentRugId: 'rug-2',
      currentRugWeightG: 100,
      rugChangedAt: '2025-01-10T07:00:00.000Z',
      rugChosenUntil: '2025-01-10T17:00:00.000Z',
    };
    expect(applyRugState([first, second], first.id, state)).toEqual([
      { ...first, ...state },
      second,
    ]);
  });

  it('leaves the previous wearer of the rug with only its weight', () => {
    expect(applyRugState([first, second], first.id, getRugState(second))).toMatchObject([
      { currentRugId: 'rug-1', currentRugWeightG: 200 },
      { currentRugId: null, currentRugWeightG: 200 },
    ]);
  });
});

describe('getChosenUntilMs', () => {
  const rugChosenUntil = '2025-01-11T08:00:00.000Z';
  const untilMs = Date.parse(rugChosenUntil);

  it.each([
    ['from the earliest choice for tonight', '2025-01-10T05:00Z', untilMs],
    ['until just before the expiry', '2025-01-11T07:59Z', untilMs],
    ['no longer at the expiry', '2025-01-11T08:00Z', null],
    ['no longer after the clock is set back by days', '2025-01-08T12:00Z', null],
  ])('applies %s', (_, time, expected) => {
    expect(getChosenUntilMs(buildHorse({ rugChosenUntil }), Date.parse(time))).toBe(expected);
  });
});
