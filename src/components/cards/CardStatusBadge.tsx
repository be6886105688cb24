import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/notices/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import type { CardSummary } from '@/domain/cards/cardSummary';

/** A card that is unpaid only because it has nothing to pay says that in place of "Unpaid". */
export function CardStatusBadge({ summary }: { summary: CardSummary }): ReactElement {
  const { t } = useTranslation('cards');
  const { status, currentCycle } = summary;
  if (status !== 'unpaid' || currentCycle.remainingAmount > 0)
    return <StatusBadge status={status} />;
  return (
    <Badge
      color="gray"
      label={t(currentCycle.statement ? 'tile.checkStatement' : 'tile.nothingDue')}
    />
  );
}
