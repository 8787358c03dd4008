import type { Coordinates } from './coordinates';

export type LocationResult =
  | Readonly<{ kind: 'located'; coordinates: Coordinates }>
  | Readonly<{ kind: 'permission_denied' }>
  | Readonly<{ kind: 'services_disabled' }>
  | Readonly<{ kind: 'position_unavailable' }>;

export interface LocationProvider {
  /** Shows the system prompt if it still can. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts for permission, never rejects, and settles within a bounded time. */
  getPosition(options: { isUserInitiated: boolean }): Promise<LocationResult>;
}
