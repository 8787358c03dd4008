import { buildHorse } from '@test/builders';

import type { Horse } from './horse';
import { applyHorseProfile, type HorseProfile } from './horse-profile';

const NOW = '2027-02-01T08:00:00.000Z';

/** Aged 10 in January 2025, so 12 at NOW. */
const bramble = buildHorse({
  currentRugId: 'rug-1',
  currentRugWeightG: 200,
  rugChangedAt: '2027-01-31T17:00:00.000Z',
  rugChosenUntil: '2027-02-01T17:00:00.000Z',
  comfortOffsetC: 1.5,
  offsetResetCount: 2,
});

const UNCHANGED_PROFILE: HorseProfile = {
  name: 'Bramble',
  clip: 'blanket',
  breed: 'warmblood',
  coatColor: 'bay',
  ageYears: 12,
  bcs: 5,
  shelter: 'none',
  isStabledAtNight: false,
  currentRug: { weightG: 200, rugId: 'rug-1' },
};

function applyChanges(horses: Horse[], id: string, changes: Partial<HorseProfile>): Horse[] {
  const profile = { ...UNCHANGED_PROFILE, ...changes };
  return applyHorseProfile(horses, { id, profile, nowMs: Date.parse(NOW) });
}

describe('applyHorseProfile for a new horse', () => {
  it('appends it with no offset and no rug change', () => {
    const currentRug = { weightG: null, rugId: null };

    expect(applyChanges([bramble], 'juno', { name: 'Juno', currentRug })).toEqual([
      bramble,
      buildHorse({ id: 'juno', name: 'Juno', ageYears: 12, ageEnteredAt: NOW, createdAt: NOW }),
    ]);
  });

  it('records a sheet as a rug', () => {
    expect(applyChanges([], 'juno', { currentRug: { weightG: 0, rugId: null } })).toMatchObject([
      { currentRugWeightG: 0, rugChangedAt: NOW },
    ]);
  });

  it('leaves the previous wearer of its rug with only the weight', () => {
    expect(applyChanges([bramble], 'juno', {})).toMatchObject([
      { id: bramble.id, currentRugId: null, currentRugWeightG: 200 },
      { id: 'juno', currentRugId: 'rug-1' },
    ]);
  });
});

describe('applyHorseProfile for an existing horse', () => {
  it('keeps its index, offset and timestamps when other attributes change', () => {
    const juno = buildHorse({ id: 'juno' });
    const changes = { name: 'Bramble II', clip: 'full', isStabledAtNight: true } as const;

    expect(applyChanges([bramble, juno], bramble.id, changes)).toEqual([
      { ...bramble, ...changes },
      juno,
    ]);
  });

  it.each([10, 13])('counts a corrected age of %i from now', (ageYears) => {
    expect(applyChanges([bramble], bramble.id, { ageYears })).toEqual([
      { ...bramble, ageYears, ageEnteredAt: NOW },
    ]);
  });

  it.each([
    { weightG: 200, rugId: 'rug-2' },
    { weightG: null, rugId: null },
  ])('dates a change to the rug %j and ends the chosen period', (currentRug) => {
    expect(applyChanges([bramble], bramble.id, { currentRug })).toMatchObject([
      {
        currentRugWeightG: currentRug.weightG,
        currentRugId: currentRug.rugId,
        rugChangedAt: NOW,
        rugChosenUntil: null,
      },
    ]);
  });
});
