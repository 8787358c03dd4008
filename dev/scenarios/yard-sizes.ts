import type { YardSize } from './sample-yard';

export const YARD_SIZES = {
  single: { horseCount: 1, rugCount: 0, logEntryCount: 0 },
  small: { horseCount: 5, rugCount: 8, logEntryCount: 15 },
  typical: { horseCount: 12, rugCount: 40, logEntryCount: 1000 },
  large: { horseCount: 120, rugCount: 400, logEntryCount: 10_000 },
} as const satisfies Record<string, YardSize>;
