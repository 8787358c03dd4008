import { resolveRegionalPreferences } from './regional-preferences';
import { INITIAL_SETTINGS } from './settings';

describe('resolveRegionalPreferences', () => {
  it.each([
    ['US', 'fahrenheit', 'mph', 'north_american'],
    ['GB', 'celsius', 'mph', 'british'],
    ['CA', 'celsius', 'kmh', 'north_american'],
    ['NL', 'celsius', 'kmh', 'british'],
    [null, 'celsius', 'kmh', 'british'],
  ])('for region %s defaults to %s, %s and %s', (regionCode, tempUnit, windUnit, wording) => {
    const preferences = resolveRegionalPreferences(INITIAL_SETTINGS, regionCode);
    expect(preferences).toEqual({ tempUnit, windUnit, wording });
  });

  it.each([{ tempUnit: 'celsius' }, { windUnit: 'kmh' }, { wording: 'british' }] as const)(
    'overrides only the default that %j sets',
    (choice) => {
      expect(resolveRegionalPreferences({ ...INITIAL_SETTINGS, ...choice }, 'US')).toEqual({
        tempUnit: 'fahrenheit',
        windUnit: 'mph',
        wording: 'north_american',
        ...choice,
      });
    },
  );
});
