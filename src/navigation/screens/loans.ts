import { RewardDetailScreen } from '@/screens/rewards/RewardDetailScreen';
import { RewardFormScreen } from '@/screens/rewards/RewardFormScreen';
import { SubscriptionFormScreen } from '@/screens/subscriptions/SubscriptionFormScreen';

export const LOAN_SCREENS = {
  SubscriptionForm: SubscriptionFormScreen,
  RewardDetail: RewardDetailScreen,
  RewardForm: RewardFormScreen,
};
