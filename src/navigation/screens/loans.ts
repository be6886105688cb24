import { RewardDetailScreen } from '@/screens/rewards/RewardDetailScreen';
import { RewardFormScreen } from '@/screens/rewards/RewardFormScreen';
import { SubscriptionDetailScreen } from '@/screens/subscriptions/SubscriptionDetailScreen';
import { SubscriptionFormScreen } from '@/screens/subscriptions/SubscriptionFormScreen';

export const LOAN_SCREENS = {
  SubscriptionDetail: SubscriptionDetailScreen,
  SubscriptionForm: SubscriptionFormScreen,
  RewardDetail: RewardDetailScreen,
  RewardForm: RewardFormScreen,
};
