import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { EntryFormValues } from '@/domain/ledger/entryForm';

/** A refund is a switch on an expense, so it has no segment. */
const SEGMENTS = ['expense', 'income', 'transfer'] as const;

export function EntryKindControl(): ReactElement {
  const { t } = useTranslation('ledger');
  const { control, setValue } = useFormContext<EntryFormValues>();
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(nextKind: (typeof SEGMENTS)[number]): void {
    if ((nextKind === 'income') !== (kind === 'income')) setValue('categoryId', null);
    setValue('kind', nextKind, { shouldDirty: true });
  }

  return (
    <SegmentedControl
      label={t('entry.kind')}
      options={SEGMENTS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      value={kind === 'refund' ? 'expense' : kind}
      onChange={changeKind}
    />
  );
}
