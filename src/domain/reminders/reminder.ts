import { z } from 'zod';

export const REMINDER_TARGET_TYPES = ['card', 'loan', 'plan', 'subscription', 'reward'] as const;
/** `loan` covers installment loans and lines of credit. */
export type ReminderTargetType = (typeof REMINDER_TARGET_TYPES)[number];

/** Days before the date. */
export const REMINDER_OFFSETS = [7, 3, 1, 0] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const REMINDER_CHANNELS = ['push', 'email'] as const;
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

/** The local hour at which every reminder fires. */
export const REMINDER_HOUR = 9;

export const MAX_REPEAT_DAYS = 90;

export const reminderChoicesSchema = z.object({
  offsetDays: z.array(z.literal(REMINDER_OFFSETS)).min(1, 'reminders:errors.offsetRequired'),
  channels: z.array(z.enum(REMINDER_CHANNELS)).min(1, 'reminders:errors.channelRequired'),
  repeatEveryDays: z.int().min(1).max(MAX_REPEAT_DAYS).nullable(),
});

export interface ReminderSettings {
  enabled: boolean;
  offsetDays: ReminderOffset[];
  repeatEveryDays: number | null;
  channels: ReminderChannel[];
}

export interface ReminderTarget {
  targetType: ReminderTargetType;
  targetId: string;
  isDemo: boolean;
}

/** An item has at most one reminder. */
export interface Reminder extends ReminderTarget, ReminderSettings {
  /** When the reminder was last turned on. It orders reminders against the tier's limit. */
  createdAt: number;
}

const DEFAULT_OFFSETS: Record<ReminderTargetType, ReminderOffset[]> = {
  card: [3, 0],
  loan: [3, 0],
  plan: [3, 0],
  subscription: [1],
  reward: [7],
};

export function createDefaultReminderSettings(targetType: ReminderTargetType): ReminderSettings {
  return {
    enabled: true,
    offsetDays: DEFAULT_OFFSETS[targetType],
    repeatEveryDays: null,
    channels: ['push'],
  };
}

/** Ignores the order of `offsetDays` and `channels`. */
export function areReminderSettingsEqual(left: ReminderSettings, right: ReminderSettings): boolean {
  return (
    left.enabled === right.enabled &&
    left.repeatEveryDays === right.repeatEveryDays &&
    REMINDER_OFFSETS.every(
      (day) => left.offsetDays.includes(day) === right.offsetDays.includes(day),
    ) &&
    REMINDER_CHANNELS.every(
      (name) => left.channels.includes(name) === right.channels.includes(name),
    )
  );
}
