import type { ForecastDay, HourlyRecord } from './forecast';

export type CurrentWeather = Readonly<{
  tempC: number;
  windKmh: number;
  raining: boolean;
  /** Precipitation in the last hour. */
  precipMm: number;
  radiationWm2: number;
  overnightLowC: number;
  fetchedAt: string;
}>;

export type DailyRecord = ForecastDay &
  Readonly<{
    /** The offset of the forecast location. Without it the device's offset applies. */
    utcOffsetSeconds?: number;
    /** The hours of this day and of the night after it. The first day also has the night before. */
    hourlyRecords?: readonly HourlyRecord[];
  }>;

/** Both methods reject on any failure, including a timeout. */
export interface WeatherSource {
  getCurrent(lat: number, lon: number): Promise<CurrentWeather>;
  /** Resolves to at most 7 days, starting today at the forecast location. */
  getDaily(lat: number, lon: number): Promise<DailyRecord[]>;
}
