import type { Settings } from './settings';

export type RegionalPreferences = {
  [Key in 'tempUnit' | 'windUnit' | 'wording']: NonNullable<Settings[Key]>;
};

const METRIC_DEFAULTS: RegionalPreferences = {
  tempUnit: 'celsius',
  windUnit: 'kmh',
  wording: 'british',
};

const DEFAULTS_BY_REGION = new Map<string | null, RegionalPreferences>([
  ['US', { tempUnit: 'fahrenheit', windUnit: 'mph', wording: 'north_american' }],
  ['CA', { ...METRIC_DEFAULTS, wording: 'north_american' }],
  ['GB', { ...METRIC_DEFAULTS, windUnit: 'mph' }],
]);

export function resolveRegionalPreferences(
  settings: Settings,
  regionCode: string | null,
): RegionalPreferences {
  const defaults = DEFAULTS_BY_REGION.get(regionCode) ?? METRIC_DEFAULTS;
  return {
    tempUnit: settings.tempUnit ?? defaults.tempUnit,
    windUnit: settings.windUnit ?? defaults.windUnit,
    wording: settings.wording ?? defaults.wording,
  };
}
