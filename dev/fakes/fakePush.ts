import type {
  NotificationBody,
  NotificationResponse,
  PushPermission,
  PushService,
  ScheduledNotification,
} from '@/services/push';

interface DeliveredNotification {
  id: string;
  body: NotificationBody;
}

/** Keeps notifications in memory, and lets a test or the dev panel fire and tap them. */
export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  /** What the user answers when `permission` is undetermined. */
  promptAnswer: PushPermission = 'granted';
  readonly scheduled = new Map<string, ScheduledNotification>();
  delivered: DeliveredNotification[] = [];
  settingsOpenCount = 0;
  private listener: ((response: NotificationResponse) => void) | null = null;
  private launchResponse: NotificationResponse | null = null;

  async configure(): Promise<void> {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async scheduleLocal(id: string, when: Date | null, body: NotificationBody): Promise<void> {
    if (when) this.scheduled.set(id, { id, when, body });
    else this.deliver({ id, body });
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async clear(): Promise<void> {
    this.scheduled.clear();
    this.delivered = [];
  }

  async listScheduled(): Promise<ScheduledNotification[]> {
    return [...this.scheduled.values()];
  }

  async registerToken(): ReturnType<PushService['registerToken']> {
    return this.permission === 'granted' ? { platform: 'android', token: 'dev-push-token' } : null;
  }

  onResponse(listener: (response: NotificationResponse) => void): () => void {
    this.listener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => {
      this.listener = null;
    };
  }

  /** Delivers every pending notification whose time is at or before `now`. */
  fireDue(now: Date): void {
    for (const { id, when, body } of [...this.scheduled.values()]) {
      if (when > now) continue;
      this.scheduled.delete(id);
      this.deliver({ id, body });
    }
  }

  /** A tap before the app subscribes counts as the tap that launched it. */
  tap(
    { url, dueItemId }: Pick<NotificationBody, 'url' | 'dueItemId'>,
    action: NotificationResponse['action'] = 'open',
  ): void {
    const response = { action, url, dueItemId };
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }

  private deliver(notification: DeliveredNotification): void {
    if (this.permission === 'granted') this.delivered = [...this.delivered, notification];
  }
}
