export type CalendarRoutes = {
  Calendar: { date?: string } | undefined;
  EaseWeek: { cardId?: string } | undefined;
};
