import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';

import { createNumberInputSchema, parseNumberInput } from './number-input';

describe('parseNumberInput', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['.5', 0.5],
    ['5.', 5],
    ['-3', -3],
    ['−3', -3],
    ['–3', -3],
    ['+4', 4],
    ['  7\u00a0', 7],
    ['-0', 0],
    ['１２', 12],
    ['١٢٫٥', 12.5],
    ['۱۲', 12],
  ])('reads %p as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each([
    '',
    '  ',
    '-',
    '.',
    'abc',
    '--3',
    '3-',
    '1 2',
    '1.2.3',
    '1,000',
    '1e3',
    '0x10',
    'Infinity',
  ])('rejects %p', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });

  it('rejects a number that overflows', () => {
    expect(parseNumberInput('9'.repeat(400))).toBeNull();
  });

  it.each([
    ['17°', '°C', 17],
    ['17 °c', '°C', 17],
    ['200g', 'g', 200],
    ['17°F', '°C', null],
    ['20 mph', 'km/h', null],
  ])('reads %p in a field of %s as %p', (text, unit, expected) => {
    expect(parseNumberInput(text, unit)).toBe(expected);
  });

  it.each([
    ['arbitrary', fc.string({ unit: 'binary' })],
    ['number-like', fc.string({ unit: fc.constantFrom(...'0123456789.,-−+ e°C'), maxLength: 6 })],
  ])('returns null or a finite number for %s text', (_, textArbitrary) => {
    const property = fc.property(textArbitrary, (text) => {
      const value = parseNumberInput(text, '°C');
      expect(value === null || Number.isFinite(value)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createNumberInputSchema', () => {
  const schema = createNumberInputSchema({ min: -40, max: 50, unit: '°C' }, 'invalid');

  it.each([
    ['−40', -40],
    ['2,5 °C', 2.5],
    ['50', 50],
  ])('parses %p as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['', 'cold', '-40.1', '50.1'])('rejects %p with the given message', (text) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message: 'invalid' }]);
  });

  it('rejects a fraction when isInteger is set', () => {
    const integerSchema = createNumberInputSchema({ min: 0, max: 40, isInteger: true }, 'invalid');
    expect(integerSchema.safeParse('2.5').error?.issues).toMatchObject([{ message: 'invalid' }]);
  });
});
