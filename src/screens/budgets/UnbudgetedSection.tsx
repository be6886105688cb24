import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { Chip } from '@/components/ui/Chip';
import { CollapsibleRows } from '@/components/ui/CollapsibleRows';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { useCategoryName } from '@/hooks/useLedger';
import { useFormat, useSetting } from '@/hooks/useStores';
import type { BudgetOverview } from './useBudgetOverview';

interface UnbudgetedSectionProps extends Pick<BudgetOverview, 'unbudgeted'> {
  onSelect: (categoryId: string) => void;
}

/** A category with spending this month gets a row, and any other a chip. */
export const UnbudgetedSection = memo(function UnbudgetedSection({
  unbudgeted,
  onSelect,
}: UnbudgetedSectionProps) {
  const { t } = useTranslation('budgets');
  const format = useFormat();
  const homeCurrency = useSetting('homeCurrency');
  const getCategoryName = useCategoryName();
  const rows = unbudgeted
    .filter(({ spent }) => spent > 0)
    .map(({ category, spent }) => (
      <Row
        key={category.id}
        {...getCategoryAppearance(category)}
        title={getCategoryName(category.id)}
        subtitle={t('row.spentThisMonth', { amount: format.amount(spent, homeCurrency) })}
        showsChevron
        onPress={() => onSelect(category.id)}
      />
    ));
  const chips = unbudgeted
    .filter(({ spent }) => spent <= 0)
    .map(({ category }) => (
      <Chip
        key={category.id}
        {...getCategoryAppearance(category)}
        label={getCategoryName(category.id)}
        onPress={() => onSelect(category.id)}
      />
    ));

  return (
    <Section title={t('unbudgeted')}>
      {rows.length > 0 && <CollapsibleRows rows={rows} />}
      <HStack wraps style={styles.chips}>
        {chips}
      </HStack>
    </Section>
  );
});

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
