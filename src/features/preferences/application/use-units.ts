import { createUnitFormats, type UnitFormats } from '../domain/unit-formats';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../domain/units';
import { useRegionalPreferences } from './use-settings';

export function useUnits(): UnitFormats {
  const { tempUnit, windUnit } = useRegionalPreferences();
  return createUnitFormats(TEMPERATURE_UNITS[tempUnit], WIND_UNITS[windUnit]);
}
