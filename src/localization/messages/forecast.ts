export const forecast = {
  title: 'Forecast',
  allHorses: 'All',
  day: 'Day',
  night: 'Night',
  rain: 'Rain',
  loadingTitle: 'Fetching the week ahead',
  loadingBody: 'This takes a few seconds.',
  noDataTitle: 'No forecast yet',
  noDataBody: 'Fetch it when you have signal. It then stays on this phone for the yard.',
  noLocationBody: 'The forecast needs to know where the yard is.',
  formatRange: (min: string, max: string) => `${min} to ${max}`,
  formatUpdated: (time: string) => `Updated ${time}`,
  formatDayConditions: (high: string, wind: string) => `High of ${high} · wind ${wind}`,
  formatNightConditions: (low: string, wind: string) => `Low of ${low} · wind ${wind}`,
  formatRowLabel: (heading: string, weather: string, dayRug: string, nightRug: string) =>
    `${heading}, ${weather}. Day: ${dayRug}. Night: ${nightRug}.`,
};
