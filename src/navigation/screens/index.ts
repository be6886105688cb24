import type { FeatureRoutes, RouteScreens } from '@/constants/routes';
import { CALENDAR_SCREENS } from './calendar';
import { CARD_SCREENS } from './cards';
import { DEAL_SCREENS } from './deals';
import { DECISION_SCREENS } from './decisions';
import { INSIGHT_SCREENS } from './insights';
import { LEDGER_SCREENS } from './ledger';
import { LOAN_SCREENS } from './loans';
import { REMINDER_SCREENS } from './reminders';
import { SETTINGS_SCREENS } from './settings';

export const FEATURE_SCREENS = {
  ...CALENDAR_SCREENS,
  ...CARD_SCREENS,
  ...DEAL_SCREENS,
  ...DECISION_SCREENS,
  ...INSIGHT_SCREENS,
  ...LEDGER_SCREENS,
  ...LOAN_SCREENS,
  ...REMINDER_SCREENS,
  ...SETTINGS_SCREENS,
} satisfies RouteScreens<FeatureRoutes>;
