import type { RouteScreens } from '@/constants/routes';
import type { InsightRoutes } from '@/constants/routes/insights';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { ImportScreen } from '@/screens/statementImport/ImportScreen';

export const INSIGHT_SCREENS = {
  Import: ImportScreen,
  Insights: InsightsScreen,
} satisfies RouteScreens<InsightRoutes>;
