import { roundToDecimals } from '@/infrastructure/numbers';

export type Coordinates = Readonly<{ lat: number; lon: number }>;

/** Two decimals is about 1 km. No finer position is stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundToDecimals(lat, 2), lon: roundToDecimals(lon, 2) };
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
