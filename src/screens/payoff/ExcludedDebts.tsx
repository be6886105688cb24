import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { Amount } from '@/components/ui/Amount';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { ExcludedDebt } from '@/domain/payoff/payoffDebts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenDebt } from './useOpenDebt';

/** Names the debts that the plan leaves out. Each row leads to the missing figure. */
export const ExcludedDebts = memo(function ExcludedDebts({
  debts,
}: {
  debts: readonly ExcludedDebt[];
}): ReactElement | null {
  const { t } = useTranslation('payoff');
  const navigation = useAppNavigation();
  const openDebt = useOpenDebt();
  if (debts.length === 0) return null;
  return (
    <Section title={t('excluded.title')} footnote={t('excluded.footnote')}>
      <CollapsibleRows
        rows={debts.map((debt) => (
          <Row
            {...KIND_APPEARANCES[debt.kind]}
            key={debt.id}
            title={debt.name}
            subtitle={t(`excluded.${debt.reason}`, { currency: debt.currency })}
            subtitleColor="warning"
            trailing={<Amount amount={debt.balance} currency={debt.currency} />}
            onPress={() =>
              debt.reason === 'noExchangeRate' ? navigation.navigate('Rates') : openDebt(debt)
            }
          />
        ))}
      />
    </Section>
  );
});
