import { z } from 'zod';

const devOptionsSchema = z.object({
  scenario: z.enum(['free', 'pro', 'lapsed', 'stale', 'typical', 'large', 'extreme']).optional(),
  weather: z.enum(['sample', 'live', 'offline', 'slow', 'error', 'arctic']).optional(),
  billing: z
    .enum(['success', 'cancel', 'fail', 'slow', 'lapse', 'offline', 'unconnected'])
    .default('success'),
  location: z.enum(['granted', 'denied', 'off', 'timeout']).optional(),
  notifications: z.enum(['granted', 'denied']).optional(),
  locale: z.string().optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** `query` is a URL query string. An unknown value throws an error that lists the valid ones. */
export function parseDevOptions(query: string): DevOptions {
  return devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
