import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createAccountOption } from '@/components/ledger/accountAppearance';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { UNCATEGORIZED_PARAM } from '@/constants/routes/ledger';
import { getYearMonth } from '@/domain/dates';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useStores';
import type { LedgerParams } from './useLedgerParams';

interface FilterChipProps {
  title: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Opens its options while it is off, and clears the filter while it is on. */
function FilterChip({ title, options, value, onChange }: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected?.label ?? title}
        icon={selected ? X : ListFilter}
        isSelected={selected && true}
        selectionRole="checkbox"
        onPress={() => (selected ? onChange(undefined) : setIsOpen(true))}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FilterChipsProps {
  params: LedgerParams;
  isSearching: boolean;
}

export function FilterChips({ params, isSearching }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { accounts } = useLedger();
  const { month, accountId, categoryId, setParams } = params;
  const isCurrentMonth = month === getYearMonth(useToday());
  const categoryOptions = [
    ...useCategoryOptions(),
    { value: UNCATEGORIZED_PARAM, label: t('uncategorized'), ...getCategoryAppearance(undefined) },
  ];
  return (
    <ChipBar>
      <FilterChip
        title={t('entry.account')}
        options={accounts.map(createAccountOption)}
        value={accountId}
        onChange={(value) => setParams({ accountId: value })}
      />
      <FilterChip
        title={t('entry.category')}
        options={categoryOptions}
        value={categoryId === null ? UNCATEGORIZED_PARAM : categoryId}
        onChange={(value) => setParams({ categoryId: value })}
      />
      {!isSearching && !isCurrentMonth && (
        <Chip
          label={t('month.current')}
          icon={CalendarCheck}
          onPress={() => setParams({ month: undefined })}
        />
      )}
    </ChipBar>
  );
}
