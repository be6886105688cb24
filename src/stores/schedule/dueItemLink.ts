import { createLink } from '@/constants/links';
import type { DueItem } from '@/domain/schedule';

/** Returns the link that a notification or an exported event opens. */
export function getDueItemLink({ kind, targetId }: Pick<DueItem, 'kind' | 'targetId'>): string {
  if (kind === 'card') return createLink('CardDetail', targetId);
  if (kind === 'subscription') return createLink('SubscriptionDetail', targetId);
  return kind === 'bill' ? createLink('Calendar') : createLink('LoanDetail', targetId);
}
