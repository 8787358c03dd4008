import type { Rug } from '@/features/wardrobe/domain/rug';
import { buildHorse, buildRug } from '@test/builders';

import { decideAction } from './decide-action';

type Scenario = {
  /** An owned rug, a weight, or null for no rug. */
  worn: Rug | number | null;
  targetWeightG: number | null;
  spareRugs?: Rug[];
  isWet?: boolean;
};

function decideFor({ worn, targetWeightG, spareRugs = [], isWet = false }: Scenario) {
  if (worn === null || typeof worn === 'number') {
    const horse = buildHorse({ currentRugWeightG: worn });
    return decideAction({ horse, targetWeightG, isWet, rugs: spareRugs });
  }
  const horse = buildHorse({ currentRugWeightG: worn.fillG, currentRugId: worn.id });
  return decideAction({ horse, targetWeightG, isWet, rugs: [worn, ...spareRugs] });
}

function buildTurnoutRug(fillG: number): Rug {
  return buildRug({ id: `turnout-${fillG}`, fillG, waterproof: true });
}

function buildStableRug(fillG: number): Rug {
  return buildRug({ id: `stable-${fillG}`, fillG, waterproof: false });
}

describe('decideAction without a wardrobe', () => {
  it.each([
    [null, null, 'leave', null],
    [null, 0, 'put_on', 0],
    [null, 200, 'put_on', 200],
    [0, null, 'take_off', null],
    [200, null, 'take_off', null],
    [0, 0, 'leave', 0],
    [0, 100, 'change', 100],
    [149, 200, 'change', 200],
    [150, 200, 'leave', 150],
    [250, 200, 'leave', 250],
    [251, 200, 'change', 200],
    [249, 300, 'change', 300],
    [250, 300, 'leave', 250],
    [450, 300, 'leave', 450],
  ])('wearing %p with target %p is %s', (worn, targetWeightG, action, weightG) => {
    expect(decideFor({ worn, targetWeightG })).toMatchObject({
      action,
      advised: { weightG, rug: null },
      isClosestOwned: false,
    });
  });
});

describe('decideAction with a wardrobe', () => {
  it('names the matching rug and its fill', () => {
    const rug = buildStableRug(220);
    expect(decideFor({ worn: null, targetWeightG: 200, spareRugs: [rug] })).toEqual({
      action: 'put_on',
      advised: { weightG: 220, rug },
      isClosestOwned: false,
      isUnmatched: false,
    });
  });

  it('names the weight when no rug is within 100 g', () => {
    const decision = decideFor({ worn: buildTurnoutRug(0), targetWeightG: 200 });
    expect(decision).toMatchObject({
      action: 'change',
      advised: { weightG: 200, rug: null },
      isUnmatched: true,
    });
  });

  it('needs no match when the target is no rug', () => {
    const decision = decideFor({ worn: buildTurnoutRug(0), targetWeightG: null });
    expect(decision).toMatchObject({
      action: 'take_off',
      advised: { rug: null },
      isUnmatched: false,
    });
  });

  it('leaves and names a rug within 50 g although a closer one is owned', () => {
    const worn = buildTurnoutRug(150);
    const decision = decideFor({ worn, targetWeightG: 200, spareRugs: [buildTurnoutRug(200)] });
    expect(decision).toMatchObject({ action: 'leave', advised: { rug: worn } });
  });

  it('leaves the closest rug of a 0, 200 and 400 g wardrobe', () => {
    const worn = buildTurnoutRug(200);
    const decision = decideFor({
      worn,
      targetWeightG: 100,
      spareRugs: [0, 400].map(buildTurnoutRug),
    });
    expect(decision).toMatchObject({
      action: 'leave',
      advised: { rug: worn },
      isClosestOwned: true,
    });
  });

  it('changes to a match that is closer than the worn rug', () => {
    const rug = buildTurnoutRug(190);
    const decision = decideFor({
      worn: buildTurnoutRug(200),
      targetWeightG: 100,
      spareRugs: [rug],
    });
    expect(decision).toMatchObject({ action: 'change', advised: { rug } });
  });

  it.each([
    [230, 'turnout-230'],
    [231, undefined],
  ])('with only 180 g recorded and a %d g match, leave names %p', (fillG, expectedId) => {
    const spareRugs = [buildTurnoutRug(fillG)];
    const { action, advised } = decideFor({ worn: 180, targetWeightG: 200, spareRugs });
    expect([action, advised.rug?.id]).toEqual(['leave', expectedId]);
  });
});

describe('decideAction for a horse in a non-waterproof rug', () => {
  it.each([
    [true, 'change', 'turnout-300'],
    [false, 'leave', 'stable-200'],
  ])('with a waterproof match and wet %p is %s', (isWet, expectedAction, expectedId) => {
    const { action, advised } = decideFor({
      worn: buildStableRug(200),
      targetWeightG: 200,
      spareRugs: [buildTurnoutRug(300)],
      isWet,
    });
    expect([action, advised.rug?.id]).toEqual([expectedAction, expectedId]);
  });

  it('changes to the sheet target although no sheet is owned', () => {
    const decision = decideFor({ worn: buildStableRug(0), targetWeightG: 0, isWet: true });
    expect(decision).toMatchObject({ action: 'change', advised: { weightG: 0, rug: null } });
  });

  it('leaves it on in rain when no waterproof rug matches', () => {
    const worn = buildStableRug(200);
    const spareRugs = [buildTurnoutRug(0)];
    const decision = decideFor({ worn, targetWeightG: 200, spareRugs, isWet: true });
    expect(decision).toMatchObject({ action: 'leave', advised: { rug: worn } });
  });
});
