/** A local notification that repeats every day at `hour`:`minute` on the device clock. */
export type DailyNotification = Readonly<{
  id: string;
  horseId: string;
  hour: number;
  minute: number;
  title: string;
  body: string;
}>;

export interface NotificationScheduler {
  /** Never prompts. */
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt if it still can. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  listScheduled(): Promise<DailyNotification[]>;
  /** Replaces any scheduled notification with the same id. */
  schedule(notification: DailyNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns an unsubscribe function. */
  subscribeToTaps(listener: (horseId: string) => void): () => void;
}
