import type { ProductCategory } from '@duemap/contracts';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { ProductFilter } from '@/domain/deals/productSearch';
import { PRICE_WINDOWS } from '@/domain/prices/priceTimeline';
import { formatLowName } from './productLabels';

interface ProductFiltersProps extends Omit<ProductFilter, 'query'> {
  /** The categories that have a product. */
  categories: readonly ProductCategory[];
  onChange: (changes: Partial<ProductFilter>) => void;
}

/** Memoized, so that typing in the search field does not render the chips. */
export const ProductFilters = memo(function ProductFilters({
  categories,
  category,
  lowWindow,
  isOwnOnly,
  onChange,
}: ProductFiltersProps) {
  const { t } = useTranslation('deals');
  const [isLowSheetOpen, setIsLowSheetOpen] = useState(false);

  return (
    <>
      <ChipBar>
        <Chip
          label={t('filters.all')}
          isSelected={category === null && lowWindow === null && !isOwnOnly}
          onPress={() => onChange({ category: null, lowWindow: null, isOwnOnly: false })}
        />
        <Chip
          label={lowWindow === null ? t('filters.lows') : formatLowName(t, lowWindow)}
          icon={TrendingDown}
          selectionRole="checkbox"
          isSelected={lowWindow !== null}
          onPress={() => setIsLowSheetOpen(true)}
        />
        <Chip
          label={t('own.title')}
          selectionRole="checkbox"
          isSelected={isOwnOnly}
          onPress={() => onChange({ isOwnOnly: !isOwnOnly })}
        />
        {categories.map((option) => (
          <Chip
            key={option}
            label={t(`categories.${option}`)}
            isSelected={option === category}
            onPress={() => onChange({ category: option === category ? null : option })}
          />
        ))}
      </ChipBar>
      {isLowSheetOpen && (
        <OptionSheet
          title={t('filters.lowsTitle')}
          options={[
            { value: null, label: t('filters.anyPrice') },
            ...PRICE_WINDOWS.map((value) => ({ value, label: formatLowName(t, value) })),
          ]}
          value={lowWindow}
          onChange={(value) => onChange({ lowWindow: value })}
          onClose={() => setIsLowSheetOpen(false)}
        />
      )}
    </>
  );
});
