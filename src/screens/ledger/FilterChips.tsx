import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '@/components/ui/Chip';
import type { FilterChoice, FilterName } from './useFilterChoices';

interface FilterChipsProps {
  choices: Record<FilterName, FilterChoice>;
  onOpen: (name: FilterName) => void;
  /** Adds a chip that returns to the current month. */
  onResetMonth?: () => void;
}

/** A chip opens its options while its filter is off, and clears the filter while it is on. */
export function FilterChips({ choices, onOpen, onResetMonth }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('ledger');

  function renderChip(name: FilterName): ReactElement {
    const { title, options, value, onChange } = choices[name];
    const selected = options.find((option) => option.value === value);
    if (!selected) return <Chip label={title} icon={ListFilter} onPress={() => onOpen(name)} />;
    return (
      <Chip
        label={selected.label}
        icon={X}
        isSelected
        selectionRole="checkbox"
        onPress={() => onChange(undefined)}
      />
    );
  }

  return (
    <ChipBar>
      {renderChip('account')}
      {renderChip('category')}
      {onResetMonth && (
        <Chip label={t('month.current')} icon={CalendarCheck} onPress={onResetMonth} />
      )}
    </ChipBar>
  );
}
