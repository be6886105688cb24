export type CalendarRoutes = {
  Calendar: { date?: string } | undefined;
};
