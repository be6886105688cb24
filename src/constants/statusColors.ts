import type { DueStatus } from '@/domain/schedule';
import type { ColorName } from './theme';

export const STATUS_COLORS: Record<DueStatus, ColorName> = {
  unpaid: 'warning',
  min_paid: 'info',
  paid: 'positive',
  overdue: 'negative',
  carried: 'gray',
};

export function getUtilizationColor(utilization: number): ColorName {
  if (utilization >= 0.75) return 'negative';
  return utilization >= 0.3 ? 'warning' : 'positive';
}
