import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stat, StatRow } from '@/components/ui/Stat';
import { getUtilizationColor } from '@/constants/statusColors';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useCardTotals } from './useCardTotals';

export function TotalsCard(): ReactElement {
  const { t } = useTranslation('home');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const { balance, availableCredit, utilization, missingCurrencies } = useCardTotals();
  return (
    <>
      <Card>
        <Stat label={t('totals.balance')}>
          <Amount variant="hero" amount={balance} currency={currency} />
        </Stat>
        <ProgressBar
          ratio={utilization}
          label={t('totals.utilization')}
          color={getUtilizationColor(utilization)}
        />
        <StatRow>
          <Stat label={t('totals.available')}>
            <Amount amount={availableCredit} currency={currency} />
          </Stat>
          <Stat label={t('totals.utilization')} align="flex-end">
            {format.percent(utilization)}
          </Stat>
        </StatRow>
      </Card>
      <MissingRateBanner currencies={missingCurrencies} />
    </>
  );
}
