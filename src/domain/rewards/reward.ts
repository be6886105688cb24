import { compareDates, countDaysBetween, isDateInRange, type IsoDate } from '@/domain/dates';
import type { Milestone, Schedule, ScheduleQuery } from '@/domain/schedule';

const EXPIRY_WARNING_DAYS = 90;

export interface Reward {
  id: string;
  program: string;
  points: number;
  /** The last day on which the points can be used. */
  expiryDate: IsoDate | null;
  createdAt: number;
  isDemo: boolean;
}

export interface RewardsState {
  rewards: readonly Reward[];
}

export type RewardStatus = 'active' | 'expiring' | 'expired';

export function getRewardStatus({ expiryDate }: Reward, today: IsoDate): RewardStatus {
  if (expiryDate === null) return 'active';
  if (expiryDate < today) return 'expired';
  return countDaysBetween(today, expiryDate) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'active';
}

/** Orders rewards by expiry, with those that never expire last. */
export function compareRewards(left: Reward, right: Reward): number {
  if (left.expiryDate && right.expiryDate) return compareDates(left.expiryDate, right.expiryDate);
  return Number(left.expiryDate === null) - Number(right.expiryDate === null);
}

export function getRewardSchedule({ rewards }: RewardsState, { range }: ScheduleQuery): Schedule {
  const milestones: Milestone[] = [];
  for (const { id, program, points, expiryDate, isDemo } of rewards) {
    if (expiryDate === null || points === 0 || !isDateInRange(expiryDate, range)) continue;
    milestones.push({
      id: `rewardExpiry:${id}:${expiryDate}`,
      kind: 'rewardExpiry',
      targetId: id,
      name: program,
      date: expiryDate,
      amount: points,
      currency: null,
      isDemo,
    });
  }
  return { dueItems: [], milestones };
}
