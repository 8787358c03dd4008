/** `windKmh` is the speed that the preset enters, and `minKmh` the lowest speed it describes. */
export const WIND_PRESETS = [
  { name: 'calm', windKmh: 0, minKmh: 0 },
  { name: 'breezy', windKmh: 15, minKmh: 6 },
  { name: 'windy', windKmh: 30, minKmh: 25 },
  { name: 'gale', windKmh: 65, minKmh: 55 },
] as const;

export function findWindPreset(windKmh: number) {
  return WIND_PRESETS.filter(({ minKmh }) => minKmh <= windKmh).at(-1);
}
