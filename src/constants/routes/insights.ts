export type InsightRoutes = {
  Import: { accountId?: string } | undefined;
  Insights: { month?: string } | undefined;
};
