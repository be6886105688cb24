import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';

interface TransactionSearchProps {
  text: string;
  onChange: (text: string) => void;
  onClose: () => void;
}

export function TransactionSearch({
  text,
  onChange,
  onClose,
}: TransactionSearchProps): ReactElement {
  const { t } = useTranslation('ledger');
  useAndroidBack(onClose, { isEnabled: useIsFocused() });
  return (
    <View style={styles.search}>
      <SearchField
        placeholder={t('search.placeholder')}
        value={text}
        onChange={onChange}
        autoFocus
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
