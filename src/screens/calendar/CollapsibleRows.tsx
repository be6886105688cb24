import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const COLLAPSED_ROW_COUNT = 5;

interface CollapsibleRowsProps {
  /** Identifies what `rows` list. The group collapses again when it changes. */
  listId: string | number;
  rows: readonly ReactElement[];
  /** The last slice of the group, which never collapses. */
  footer?: ReactNode;
}

/** A row group that shows its first rows, and the rest on request. */
export function CollapsibleRows({ listId, rows, footer }: CollapsibleRowsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [expandedListId, setExpandedListId] = useState<string | number>();
  // A button in place of a single row would save nothing.
  const isCollapsed = expandedListId !== listId && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <RowGroup>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Row
          title={t('day.showAll', { number: rows.length })}
          titleColor="accent"
          onPress={() => setExpandedListId(listId)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
