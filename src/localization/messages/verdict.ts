export const verdict = {
  actions: {
    put_on: 'Put a rug on',
    take_off: 'Take the rug off',
    change: 'Change the rug',
    leave_on: 'Leave it on',
    leave_off: 'Leave the rug off',
  },
  colder: 'Colder',
  noMatchingRug: 'No matching rug owned',
  requiresWaterproof: 'The rug must be waterproof',
  warnings: {
    young_foal: 'Young foals need more than this guide covers: ask your vet',
    not_waterproof: 'Not waterproof: use it indoors or under a waterproof sheet',
    lighter_than_advised: 'Lighter than advised: check often, or add a layer',
    extreme_cold: 'One rug may not be enough: add a layer or neck cover, shelter and hay',
    mild_air: 'Mild air: check for sweating',
    borderline_clipped: 'Borderline for a clipped horse: check behind the withers',
    cold_rain: 'Cold rain: check for shivering',
  },
  formatFeelsLike: (temperature: string) => `Feels like ${temperature}`,
  formatComfortRange: (low: string, high: string) => `Comfortable ${low} to ${high}`,
  formatClosestOwned: (weight: string) => `Closest you own to ${weight}`,
  formatIdealWeight: (weight: string) => `Ideal weight: ${weight}`,
};

export const reasons = {
  aboveComfort: 'Too warm for any rug',
  stabled: 'Stabled, so wind and rain aren’t counted',
  sunExclusions: {
    night: 'Sun isn’t counted outside daylight hours',
    wet: 'Sun isn’t counted while it’s wet',
    wind: 'Sun isn’t counted in this much wind',
  },
  formatBelowComfort: (name: string, difference: string) =>
    `${difference} below ${name}’s comfort range`,
  formatJustBelowComfort: (name: string) => `Just below ${name}’s comfort range`,
  formatWithinComfort: (name: string) => `Within ${name}’s comfort range`,
  formatWind: (delta: string) => `wind ${delta}`,
  formatWet: (delta: string) => `wet ${delta}`,
  formatSun: (delta: string) => `sun ${delta}`,
  formatShelter: (difference: string) => `Shelter saves ${difference} of chill`,
  formatRunsCold: (difference: string) => `Runs ${difference} cold, from your log`,
  formatRunsWarm: (difference: string) => `Runs ${difference} warm, from your log`,
};

export const forecastAlert = {
  formatRain: (time: string) => `Rain from ${time}.`,
  formatWind: (time: string) => `Windier from ${time}.`,
  formatMilder: (time: string) => `Milder from ${time}.`,
  formatDrier: (time: string) => `Drier from ${time}.`,
  formatColder: (time: string, low: string) => `Colder from ${time}, down to ${low}.`,
  formatColderTonight: (low: string) => `Colder tonight, ${low}.`,
  formatMuchColderTonight: (low: string) => `Much colder tonight, ${low}.`,
  formatMilderTonight: (low: string) => `Milder tonight, ${low}.`,
  formatNeedsMore: (name: string) => `${name} may need more warmth.`,
  formatNeedsLess: (name: string) => `${name} may get too warm.`,
};
