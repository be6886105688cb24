import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const COLLAPSED_ROW_COUNT = 5;

/** A row group that shows its first rows, and the rest on request. */
export function CollapsibleRows({ rows }: { rows: readonly ReactElement[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const [isExpanded, setIsExpanded] = useState(false);
  // A button in place of a single row would save nothing.
  if (isExpanded || rows.length <= COLLAPSED_ROW_COUNT + 1) return <RowGroup>{rows}</RowGroup>;
  return (
    <RowGroup>
      {rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Row
        title={t('day.showAll', { number: rows.length })}
        titleColor="accent"
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}
