import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { TEXT_VARIANTS } from '@/constants/theme';
import type { EntryFormValues } from '@/domain/ledger/entryForm';
import { useSetting } from '@/hooks/useStores';
import { useEntryAccount } from './useEntryAccount';

/** A long amount gets smaller digits, so that all of them show on a narrow phone. */
function getFontSize(text: string): number {
  if (text.length <= 7) return TEXT_VARIANTS.hero.size;
  return text.length <= 9 ? TEXT_VARIANTS.figure.size : TEXT_VARIANTS.large.size;
}

export function EntryAmountField({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EntryFormValues>();
  const text = useWatch({ control, name: 'amount' });
  const homeCurrency = useSetting('homeCurrency');
  const account = useEntryAccount();
  return (
    <RowGroup>
      <AmountField
        control={control}
        name="amount"
        label={t('fields.amount')}
        currency={account?.currency ?? homeCurrency}
        autoFocus={autoFocus}
        maxFontSizeMultiplier={1}
        style={[styles.amount, { fontSize: getFontSize(text) }]}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64 },
});
