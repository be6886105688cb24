import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 12;

interface HistorySectionProps<Item> {
  title: string;
  emptyMessage: string;
  /** Oldest first. */
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** Lists the newest items, and older ones a page at a time. */
export function HistorySection<Item>({
  title,
  emptyMessage,
  items,
  renderItem,
}: HistorySectionProps<Item>): ReactElement {
  const { t } = useTranslation('cards');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <Section title={title}>
      <RowGroup>
        {items.length === 0 && (
          <Text variant="subtitle" color="textSecondary" style={styles.empty}>
            {emptyMessage}
          </Text>
        )}
        {items.slice(-visibleCount).reverse().map(renderItem)}
        {items.length > visibleCount && (
          <Row
            title={t('payments.showOlder')}
            titleColor="accent"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ empty: { paddingHorizontal: 14, paddingVertical: SPACING.lg } });
