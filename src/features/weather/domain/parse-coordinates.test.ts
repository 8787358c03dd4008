import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/arbitraries';

import { formatCoordinates } from './coordinates';
import { parseCoordinates } from './parse-coordinates';

describe('parseCoordinates', () => {
  it.each([
    ['a typed pair', '52.24, -0.41'],
    ['hemisphere letters', '52.24 N 0.41 W'],
    ['a Google Maps pin', '52.243712345678, -0.407123456789'],
    ['a Google Maps pin on iOS', '(52.2437123, -0.4071234)'],
    ['a Google Maps heading', `52°14'37.4"N 0°24'25.6"W`],
    ['an Apple Maps pin', '52.24371° N, 0.40712° W'],
    ['an Apple Maps pin with decimal commas', '52,24371° N, 0,40712° W'],
    ['non-breaking spaces', '52.24371°\u00a0N,\u00a00.40712°\u00a0W'],
    ['prime marks', '52°14′37″ N 0°24′26″ W'],
    ['curly quotes', '52°14’37”N 0°24’26”W'],
    ['decimal minutes', `52° 14.62' N, 0° 24.43' W`],
    ['decimal commas and a comma', '52,24, -0,41'],
    ['decimal commas and a semicolon', '52,24;-0,41'],
    ['decimal commas and a space', '52,24 -0,41'],
    ['no space', '52.24,-0.41'],
    ['a true minus and a plus', '+52.24, −0.41'],
    ['leading hemispheres', 'N 52.24 W 0.41'],
    ['lower case', '52.24n 0.41w'],
    ['the longitude first', '0.41 W, 52.24 N'],
    ['surrounding white space', ' 52.24,\t-0.41\n'],
  ])('reads %s and rounds to two decimals', (_description, text) => {
    expect(parseCoordinates(text)).toEqual({
      kind: 'parsed',
      coordinates: { lat: 52.24, lon: -0.41 },
    });
  });

  it.each([
    [`33°52'08"S 151°12'33"E`, -33.87, 151.21],
    ['-90, 180', -90, 180],
    ['-0.001, -0.001', 0, 0],
  ])('reads %s as %d, %d', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ kind: 'parsed', coordinates: { lat, lon } });
  });

  it.each([
    '',
    'Hill Farm',
    '52.24',
    '52,24',
    '52,24,1',
    '52.24, -0.41, 15',
    '52.24 N 0.41 S',
    '-52.24 N 0.41 W',
    `52°60'00"N 0°24'26"W`,
    `52°14'60"N 0°24'26"W`,
    '1e1, 2',
  ])('rejects the format of %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ kind: 'invalid_format' });
  });

  it.each([
    ['90.01, 0', 'latitude_out_of_range'],
    ['151.21, -33.87', 'latitude_out_of_range'],
    ['0, -180.01', 'longitude_out_of_range'],
  ])('rejects %s as %s', (text, kind) => {
    expect(parseCoordinates(text)).toEqual({ kind });
  });

  it('reads back both forms in which the app displays a position', () => {
    const hundredthsArbitrary = fc.tuple(
      fc.integer({ min: -9000, max: 9000 }),
      fc.integer({ min: -18_000, max: 18_000 }),
    );
    const property = fc.property(hundredthsArbitrary, ([latHundredths, lonHundredths]) => {
      const coordinates = { lat: latHundredths / 100, lon: lonHundredths / 100 };
      const expected = { kind: 'parsed', coordinates };
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(expected);
      expect(parseCoordinates(`${coordinates.lat}, ${coordinates.lon}`)).toEqual(expected);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns an error or a position in range for any text', () => {
    const tokenArbitrary = fc.oneof(
      fc.nat(200).map(String),
      fc.constantFrom(', ', ...`.,; -+°'"NSEW`),
    );
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: tokenArbitrary, maxLength: 7 }),
    );
    const property = fc.property(textArbitrary, (text) => {
      const result = parseCoordinates(text);
      if (result.kind !== 'parsed') return;
      expect(Math.abs(result.coordinates.lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(result.coordinates.lon)).toBeLessThanOrEqual(180);
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 10_000 });
  });
});
