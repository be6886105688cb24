import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

interface CollapsibleRowsProps {
  /** Identifies what `rows` list. The group collapses again when it changes. */
  listId?: string | number;
  rows: readonly ReactElement[];
  collapsedRowCount?: number;
  /** The last slice of the group, which never collapses. */
  footer?: ReactNode;
}

/** A row group that shows its first rows, and the rest on request. */
export function CollapsibleRows({
  listId = '',
  rows,
  collapsedRowCount = 5,
  footer,
}: CollapsibleRowsProps): ReactElement {
  const { t } = useTranslation();
  const [expandedListId, setExpandedListId] = useState<string | number>();
  // A button in place of a single row would save nothing.
  const isCollapsed = expandedListId !== listId && rows.length > collapsedRowCount + 1;
  return (
    <RowGroup>
      {isCollapsed ? rows.slice(0, collapsedRowCount) : rows}
      {isCollapsed && (
        <Row
          title={t('actions.showAll', { number: rows.length })}
          titleColor="accent"
          onPress={() => setExpandedListId(listId)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
