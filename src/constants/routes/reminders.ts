import type { LimitedResource } from '@duemap/contracts';

export type ReminderRoutes = {
  Reminders: undefined;
  Account: undefined;
  Plans: { reachedLimit?: LimitedResource } | undefined;
};
