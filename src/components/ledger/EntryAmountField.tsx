import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountField } from '@/components/form/TextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { TEXT_VARIANTS } from '@/constants/theme';
import type { EntryFormValues } from '@/domain/ledger/entryForm';
import { useSetting } from '@/hooks/useStores';
import { useEntryAccount } from './useEntryAccount';

export function EntryAmountField({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<EntryFormValues>();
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
        style={styles.amount}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 64, fontSize: TEXT_VARIANTS.hero.size },
});
