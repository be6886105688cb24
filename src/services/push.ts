export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationChannel = 'reminders' | 'prices' | 'budgets';

export interface NotificationBody {
  title: string;
  text: string;
  channel: NotificationChannel;
  /** The `duemap://` link that a tap opens. */
  url: string;
  /** The due item that the Mark paid action pays. Without it the notification has no action. */
  dueItemId?: string;
}

export interface ScheduledNotification {
  id: string;
  when: Date;
  body: NotificationBody;
}

export interface NotificationResponse {
  action: 'open' | 'markPaid';
  url: string;
  dueItemId?: string;
}

export interface PushToken {
  platform: 'ios' | 'android';
  /** An APNs token on iOS and an FCM token on Android. */
  token: string;
}

/** The translated names that the system shows for channels and actions. */
export interface NotificationLabels {
  channels: Record<NotificationChannel, string>;
  markPaid: string;
}

export interface PushService {
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Replaces any pending notification with the same `id`. A `when` of `null` delivers at once. */
  scheduleLocal(id: string, when: Date | null, body: NotificationBody): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification and removes the delivered ones. */
  clear(): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Resolves to `null` when the device cannot receive remote notifications. */
  registerToken(): Promise<PushToken | null>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
