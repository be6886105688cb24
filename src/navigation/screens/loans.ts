import type { RouteScreens } from '@/constants/routes';
import type { LoanRoutes } from '@/constants/routes/loans';
import { LoanDetailScreen } from '@/screens/loans/LoanDetailScreen';
import { LoanFormScreen } from '@/screens/loans/LoanFormScreen';
import { LoanScheduleScreen } from '@/screens/loans/LoanScheduleScreen';
import { RewardDetailScreen } from '@/screens/rewards/RewardDetailScreen';
import { RewardFormScreen } from '@/screens/rewards/RewardFormScreen';
import { SubscriptionDetailScreen } from '@/screens/subscriptions/SubscriptionDetailScreen';
import { SubscriptionFormScreen } from '@/screens/subscriptions/SubscriptionFormScreen';

export const LOAN_SCREENS = {
  LoanDetail: LoanDetailScreen,
  LoanForm: LoanFormScreen,
  LoanSchedule: LoanScheduleScreen,
  SubscriptionDetail: SubscriptionDetailScreen,
  SubscriptionForm: SubscriptionFormScreen,
  RewardDetail: RewardDetailScreen,
  RewardForm: RewardFormScreen,
} satisfies RouteScreens<LoanRoutes>;
