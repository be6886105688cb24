import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { REWARD_APPEARANCE, type IconAppearance } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { Milestone, MilestoneKind } from '@/domain/schedule';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenScheduleEntry } from '@/hooks/useOpenScheduleEntry';
import { usePointsFormat } from '@/hooks/usePointsFormat';
import { useFormat } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';

const MILESTONE_APPEARANCES: Record<MilestoneKind, IconAppearance> = {
  statementClosing: { icon: FileText, iconColor: 'info' },
  debtEnd: { icon: Flag, iconColor: 'positive' },
  trialEnd: { icon: Hourglass, iconColor: 'purple' },
  rewardExpiry: REWARD_APPEARANCE,
  payday: { icon: Banknote, iconColor: 'positive' },
};

const AMOUNT_DETAIL_KEYS = {
  statementClosing: 'milestones.utilization',
  debtEnd: 'milestones.frees',
  trialEnd: 'milestones.firstCharge',
} as const;

interface MilestoneRowProps {
  milestone: Milestone;
  showsDate?: boolean;
}

export const MilestoneRow = memo(function MilestoneRow({
  milestone,
  showsDate = false,
}: MilestoneRowProps) {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const formatPoints = usePointsFormat();
  const openEntry = useOpenScheduleEntry();
  const isNarrow = useIsNarrow();
  const { kind, name, date, amount, currency } = milestone;

  function describeDetail(): string | null {
    if (kind === 'payday') return name;
    if (kind === 'rewardExpiry' || currency === null) {
      return t('milestones.points', { points: formatPoints(amount) });
    }
    if (amount === 0) return null;
    return t(AMOUNT_DETAIL_KEYS[kind], { amount: format.amount(amount, currency) });
  }

  return (
    <Row
      {...(!isNarrow && MILESTONE_APPEARANCES[kind])}
      title={t(`milestones.${kind}`, { name })}
      subtitle={joinLabels([showsDate && format.monthDay(date), describeDetail()])}
      trailing={
        kind === 'payday' &&
        currency && <Amount amount={amount} currency={currency} color="positive" showsPlus />
      }
      onPress={() => openEntry(milestone)}
    />
  );
});
