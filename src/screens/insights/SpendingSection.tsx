import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyChart } from '@/components/charts/EmptyChart';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { UNCATEGORIZED_PARAM } from '@/constants/routes/ledger';
import { ITEM_COLORS, SPACING, type ColorName } from '@/constants/theme';
import type { YearMonth } from '@/domain/dates';
import { getSpendingShares } from '@/domain/insights/spendingShares';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useFormat, useRates } from '@/hooks/useStores';
import { createCategorySumsQuery } from '@/stores/ledger/ledgerQueries';
import { SpendingDonut, type SpendingSlice } from './SpendingDonut';

/** Several categories can have one color, which slices must not share. */
function makeColorsDistinct(slices: readonly SpendingSlice[]): SpendingSlice[] {
  const spareColors: ColorName[] = ITEM_COLORS.filter((color) =>
    slices.every((slice) => slice.color !== color),
  );
  return slices.map((slice, index) => {
    const isRepeated = slices.findIndex(({ color }) => color === slice.color) < index;
    return isRepeated ? { ...slice, color: spareColors.pop() ?? slice.color } : slice;
  });
}

interface SpendingSectionProps {
  month: YearMonth;
  maxMonth: YearMonth;
  onMonthChange: (month: YearMonth) => void;
}

export function SpendingSection({
  month,
  maxMonth,
  onMonthChange,
}: SpendingSectionProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const format = useFormat();
  const rates = useRates();
  const { categories } = useLedger();
  const getCategoryName = useCategoryName();
  const [isOtherOpen, setIsOtherOpen] = useState(false);
  const sums = useLiveQuery(useMemo(() => createCategorySumsQuery([month]), [month]));
  const { slices: shares, other } = getSpendingShares(sums ?? [], rates);

  const getAppearance = (categoryId: string | null): ReturnType<typeof getCategoryAppearance> =>
    getCategoryAppearance(categories.find(({ id }) => id === categoryId));

  function openCategory(categoryId: string | null): void {
    setIsOtherOpen(false);
    const params = { month, categoryId: categoryId ?? UNCATEGORIZED_PARAM };
    navigation.popTo('Tabs', { screen: 'Ledger', params });
  }

  const slices = shares.map(({ categoryId, ...share }): SpendingSlice => ({
    ...share,
    label: getCategoryName(categoryId),
    color: getAppearance(categoryId).iconColor,
    onPress: () => openCategory(categoryId),
  }));
  if (other) {
    const onPress = (): void => setIsOtherOpen(true);
    slices.push({ ...other, label: t('spending.other'), color: 'gray', onPress });
  }

  return (
    <Section title={t('spending.title')}>
      <Card style={styles.card}>
        <View style={styles.switcher}>
          <MonthSwitcher month={month} maxMonth={maxMonth} onChange={onMonthChange} />
        </View>
        {slices.length > 0 && <SpendingDonut slices={makeColorsDistinct(slices)} />}
        {sums && slices.length === 0 && (
          <>
            <EmptyChart icon={ChartPie} message={t('spending.empty')} />
            <Button
              label={t('spending.import')}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('Import')}
            />
          </>
        )}
      </Card>
      {isOtherOpen && other && (
        <Sheet title={t('spending.other')} onClose={() => setIsOtherOpen(false)}>
          <RowGroup>
            {other.categories.map(({ categoryId, amount, ratio }) => (
              <Row
                key={String(categoryId)}
                {...getAppearance(categoryId)}
                title={getCategoryName(categoryId)}
                subtitle={format.percent(ratio, 1)}
                trailing={<Amount amount={amount} currency={rates.homeCurrency} />}
                onPress={() => openCategory(categoryId)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, gap: SPACING.sm },
  // The arrows, not their touch targets, line up with the card's content.
  switcher: { marginHorizontal: -14 },
});
