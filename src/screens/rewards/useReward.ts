import { useStore } from 'zustand';
import type { Reward } from '@/domain/rewards/reward';
import { useStores } from '@/hooks/useStores';

export function useReward(rewardId: string | undefined): Reward | undefined {
  return useStore(useStores().rewards, ({ rewards }) => rewards.find(({ id }) => id === rewardId));
}
