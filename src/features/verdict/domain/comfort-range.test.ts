import type { Horse } from '@/features/horses/domain/horse';
import { buildHorse } from '@test/builders';

import { computeComfortRange } from './comfort-range';

describe('computeComfortRange', () => {
  it.each<[Partial<Horse>, number]>([
    [{ clip: 'none' }, 0],
    [{ clip: 'trace' }, 3],
    [{ clip: 'blanket', breed: 'warmblood' }, 5],
    [{ clip: 'hunter' }, 8],
    [{ clip: 'full' }, 10],
    [{ breed: 'native_pony' }, 1],
    [{ breed: 'cob_draught' }, 3],
    [{ breed: 'thoroughbred_arab' }, 7],
    [{ ageYears: 2 }, 7],
    [{ ageYears: 3 }, 5],
    [{ ageYears: 20 }, 5],
    [{ ageYears: 21 }, 7],
    [{ bcs: 3 }, 8],
    [{ bcs: 4 }, 5],
    [{ bcs: 6 }, 5],
    [{ bcs: 7 }, 4],
    [{ comfortOffsetC: -1.5 }, 3.5],
    [{ clip: 'full', breed: 'thoroughbred_arab', ageYears: 25, bcs: 2, comfortOffsetC: 4 }, 21],
  ])('for %j spans 15 °C from %d °C', (overrides, lowC) => {
    expect(computeComfortRange(buildHorse(overrides))).toEqual({ lowC, highC: lowC + 15 });
  });
});
