export type InsightRoutes = {
  Import: { accountId?: string } | undefined;
  Insights: undefined;
};
