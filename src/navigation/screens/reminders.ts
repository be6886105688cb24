import type { RouteScreens } from '@/constants/routes';
import type { ReminderRoutes } from '@/constants/routes/reminders';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { PlansScreen } from '@/screens/plans/PlansScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';

export const REMINDER_SCREENS = {
  Account: AccountScreen,
  Plans: PlansScreen,
  Reminders: RemindersScreen,
} satisfies RouteScreens<ReminderRoutes>;
