import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { allowBlank, createAmountField } from '@/domain/fieldSchemas';
import { sumBy, type MinorUnits } from '@/domain/money';
import { getSuggestedMaxExtra } from '@/domain/payoff/payoffChoice';
import type { PayoffDebt } from '@/domain/payoff/payoffPlan';
import { useFormat, useSetting } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { AmountSlider } from './AmountSlider';

interface ExtraPaymentCardProps {
  debts: readonly PayoffDebt[];
  /** `null` while the typed text is not an amount. */
  amount: MinorUnits | null;
  /** False while the selected method pays only the minimums. */
  isApplied: boolean;
  onChange: (amount: MinorUnits | null) => void;
}

export function ExtraPaymentCard({
  debts,
  amount,
  isApplied,
  onChange,
}: ExtraPaymentCardProps): ReactElement {
  const { t } = useTranslation('payoff');
  const format = useFormat();
  const currency = useSetting('homeCurrency');
  const extraField = allowBlank(createAmountField(useSetting('region')));
  const form = useZodForm(z.object({ extra: extraField }), {
    extra: amount ? format.amountInput(amount) : '',
  });
  const minimumTotal = sumBy(debts, ({ minimumPayment }) => minimumPayment);
  const extraPayment = amount ?? 0;

  function handleText(text: string): void {
    const { success, data } = extraField.safeParse(text);
    onChange(success ? (data ?? 0) : null);
    void form.trigger();
  }

  function handleSlide(value: MinorUnits): void {
    form.setValue('extra', format.amountInput(value));
    form.clearErrors();
    onChange(value);
  }

  return (
    <RowGroup>
      <View>
        <AmountField
          control={form.control}
          name="extra"
          label={t('extra.label')}
          currency={currency}
          onChangeText={handleText}
        />
        <View style={styles.slider}>
          <AmountSlider
            label={t('extra.slider')}
            amount={extraPayment}
            maxAmount={getSuggestedMaxExtra(debts)}
            onChange={handleSlide}
          />
          <Text variant="subtitle" color="textSecondary">
            {t(isApplied ? 'extra.total' : 'extra.unused', {
              minimums: format.amount(minimumTotal, currency),
              total: format.amount(minimumTotal + extraPayment, currency),
            })}
          </Text>
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  slider: { marginTop: -SPACING.sm, paddingHorizontal: 14, paddingBottom: SPACING.md },
});
