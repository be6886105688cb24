import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote, Section } from '@/components/ui/Section';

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
      {items.length === 0 ? (
        <Footnote>{emptyMessage}</Footnote>
      ) : (
        <RowGroup>
          {items.slice(-visibleCount).reverse().map(renderItem)}
          {items.length > visibleCount && (
            <Row
              title={t('payments.showOlder')}
              titleColor="accent"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
