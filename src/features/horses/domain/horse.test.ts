import { buildHorse } from '@test/builders';

import { advanceAge, horseSchema } from './horse';

describe('advanceAge', () => {
  const horse = buildHorse({ ageYears: 20, ageEnteredAt: '2025-03-15T12:00:00.000Z' });

  it.each([
    ['2026-03-14T12:00Z', 20],
    ['2026-03-15T12:00Z', 21],
    ['2028-09-01T12:00Z', 23],
    ['2060-01-01T12:00Z', 40],
  ])('at %s is %d for an age of 20 entered on 2025-03-15', (time, expectedYears) => {
    expect(advanceAge(horse, Date.parse(time)).ageYears).toBe(expectedYears);
  });

  it('keeps the entered age after the clock is set back', () => {
    expect(advanceAge(horse, Date.parse('2020-01-01T12:00Z')).ageYears).toBe(20);
  });
});

describe('horseSchema', () => {
  it.each([
    ['ageYears', [0, 40], [-1, 41, 2.5]],
    ['bcs', [1, 9], [0, 10, 4.5]],
    ['comfortOffsetC', [-4, 4], [-4.5, 4.5]],
    ['currentRugWeightG', [null, 0], [-1]],
    ['name', ['B', 'B'.repeat(40)], ['', 'B'.repeat(41)]],
  ])('limits %s', (field, validValues, invalidValues) => {
    const acceptedValues = [...validValues, ...invalidValues].filter(
      (value) => horseSchema.safeParse({ ...buildHorse(), [field]: value }).success,
    );
    expect(acceptedValues).toEqual(validValues);
  });
});
