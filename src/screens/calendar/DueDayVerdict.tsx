import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useFormat, useSetting } from '@/hooks/useStores';
import type { DueDayComparison } from './useDueDayComparison';

const TREND_APPEARANCES = {
  lighter: { color: 'positive', icon: TrendingDown },
  heavier: { color: 'warning', icon: TrendingUp },
  unchanged: { color: 'gray', icon: Info },
} as const;

interface DueDayVerdictProps {
  comparison: DueDayComparison;
  onUseSuggestion: () => void;
}

/** Says what the previewed day does to the busiest week, or else to the card's own week. */
export function DueDayVerdict({ comparison, onUseSuggestion }: DueDayVerdictProps): ReactElement {
  const { suggestedDueDay, before, after } = comparison;
  const { t } = useTranslation('calendar');
  const busiestWeekChange = after.busiestWeekTotal - before.busiestWeekTotal;
  const change = busiestWeekChange || after.cardWeekTotal - before.cardWeekTotal;
  const amount = useFormat().amount(Math.abs(change), useSetting('homeCurrency'));
  const trend = change < 0 ? 'lighter' : 'heavier';
  const week = busiestWeekChange === 0 ? 'cardWeek' : 'busiestWeek';
  const unchangedMessage = t(suggestedDueDay === null ? 'ease.noSuggestion' : 'ease.unchanged');
  const suggestion = t('ease.suggested', { day: suggestedDueDay });
  const isSuggested = after.dueDay === suggestedDueDay;

  return (
    <Banner
      {...TREND_APPEARANCES[change === 0 ? 'unchanged' : trend]}
      title={isSuggested ? suggestion : undefined}
      message={change === 0 ? unchangedMessage : t(`ease.${week}.${trend}`, { amount })}
      action={
        isSuggested || suggestedDueDay === null
          ? undefined
          : { label: suggestion, onPress: onUseSuggestion }
      }
    />
  );
}
