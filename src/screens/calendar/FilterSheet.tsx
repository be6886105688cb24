import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCES } from '@/components/schedule/kindAppearance';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DUE_ITEM_KINDS, type DueItemKind } from '@/domain/schedule';
import { useSetting } from '@/hooks/useStores';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useCalendarFilters } from './useCalendarData';

const AMOUNT_MODES = ['full', 'minimum'] as const;

/** Returns a function that hides a visible kind, or shows a hidden one. */
export function useToggleKind(): (kind: DueItemKind) => void {
  const hiddenKinds = useSetting('calendarHiddenKinds');
  const updateSettings = useUpdateSettings();
  return (kind) =>
    updateSettings({
      calendarHiddenKinds: hiddenKinds.includes(kind)
        ? hiddenKinds.filter((hiddenKind) => hiddenKind !== kind)
        : [...hiddenKinds, kind],
    });
}

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('calendar');
  const { amountMode, hiddenKinds } = useCalendarFilters();
  const updateSettings = useUpdateSettings();
  const toggleKind = useToggleKind();

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <Section title={t('filters.amounts')}>
        <SegmentedControl
          label={t('filters.amounts')}
          options={AMOUNT_MODES.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={amountMode}
          onChange={(calendarAmountMode) => updateSettings({ calendarAmountMode })}
        />
      </Section>
      <Section title={t('filters.kinds')} footnote={t('filters.note')}>
        <RowGroup>
          {DUE_ITEM_KINDS.map((kind) => (
            <SwitchRow
              {...KIND_APPEARANCES[kind]}
              key={kind}
              title={t(`kinds.${kind}`)}
              isOn={!hiddenKinds.includes(kind)}
              onChange={() => toggleKind(kind)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
