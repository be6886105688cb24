import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { getPlanMonth } from '@/domain/payoff/payoffChoice';
import { useFormat, useToday } from '@/hooks/useStores';

/** The month of a plan's or a debt's last payment, or "Never" for a `monthCount` of `null`. */
export function EndMonth({ monthCount }: { monthCount: number | null }): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const today = useToday();
  return (
    <Text weight="medium" color={monthCount === null ? 'negative' : 'text'}>
      {monthCount === null
        ? t('never.short')
        : format.shortMonthYear(getPlanMonth(today, monthCount))}
    </Text>
  );
}
