import type { RouteScreens } from '@/constants/routes';
import type { CalendarRoutes } from '@/constants/routes/calendar';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { EaseWeekScreen } from '@/screens/calendar/EaseWeekScreen';

export const CALENDAR_SCREENS = {
  Calendar: CalendarScreen,
  EaseWeek: EaseWeekScreen,
} satisfies RouteScreens<CalendarRoutes>;
