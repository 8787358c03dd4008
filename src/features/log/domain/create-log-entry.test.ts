import { buildHorse, buildLogEntry, buildRug } from '@test/builders';

import { createLogEntry } from './create-log-entry';

const observation = { date: '2025-01-08', feelsLikeC: -3, feedback: 'cold' } as const;
const navyTurnout = { rugId: 'rug-1', weightG: 200 };
const context = {
  id: 'entry-1',
  horse: buildHorse({ offsetResetCount: 2 }),
  rugs: [buildRug()],
  existing: undefined,
};

describe('createLogEntry for a new entry', () => {
  it('copies the rug and the reset count of the horse', () => {
    expect(createLogEntry({ ...observation, rug: navyTurnout }, context)).toEqual({
      ...observation,
      id: 'entry-1',
      horseId: 'horse-1',
      rugId: 'rug-1',
      rugName: 'Navy turnout',
      rugColor: 'navy',
      rugWeightG: 200,
      offsetResetCount: 2,
    });
  });

  it.each([null, 0, 100])('records a plain weight of %s', (weightG) => {
    const entry = createLogEntry({ ...observation, rug: { rugId: null, weightG } }, context);

    expect(entry).toMatchObject({ rugId: null, rugName: null, rugWeightG: weightG });
  });

  it('prefers the fill of the rug to the weight recorded on the horse', () => {
    const entry = createLogEntry({ ...observation, rug: { rugId: 'rug-1', weightG: 50 } }, context);

    expect(entry.rugWeightG).toBe(200);
  });

  it('records only the weight of a rug that no longer exists', () => {
    const entry = createLogEntry({ ...observation, rug: navyTurnout }, { ...context, rugs: [] });

    expect(entry).toMatchObject({ rugId: null, rugName: null, rugWeightG: 200 });
  });
});

describe('createLogEntry for an edit', () => {
  const existing = buildLogEntry({
    rugId: 'rug-1',
    rugName: 'Red fleece',
    rugColor: 'red',
    rugWeightG: 150,
    offsetResetCount: 1,
  });

  it.each([
    ['edited', context.rugs],
    ['deleted', []],
  ])('keeps its copy of a rug that has since been %s', (_description, rugs) => {
    const values = { ...observation, rug: { rugId: 'rug-1', weightG: 150 } };

    expect(createLogEntry(values, { ...context, rugs, existing })).toEqual({
      ...existing,
      ...observation,
    });
  });

  it('copies a newly selected rug and keeps its own reset count', () => {
    const values = { ...observation, rug: { rugId: 'rug-2', weightG: 200 } };
    const rugs = [buildRug({ id: 'rug-2' })];

    expect(createLogEntry(values, { ...context, rugs, existing })).toMatchObject({
      rugId: 'rug-2',
      rugName: 'Navy turnout',
      offsetResetCount: 1,
    });
  });
});
