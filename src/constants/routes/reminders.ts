import type { LimitedResource } from '@duemap/contracts';

export type ReminderRoutes = {
  Reminders: { view?: 'upcoming' | 'items' } | undefined;
  Account: undefined;
  Plans: { reachedLimit?: LimitedResource } | undefined;
};
