import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/ui/AddButton';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { TabScreen } from '@/components/ui/HeaderScreens';
import type { TabRoutes } from '@/constants/routes';
import { DEBT_SEGMENTS } from '@/constants/routes/loans';
import { SPACING } from '@/constants/theme';
import { SegmentList } from './SegmentList';
import { useAddItem } from './useAddItem';

export function DebtsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Debts'>): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const segment = DEBT_SEGMENTS.find((name) => name === route.params?.segment) ?? 'cards';
  // The chip answers a tap at once, and the list follows.
  const listedSegment = useDeferredValue(segment);
  const addItem = useAddItem(segment);

  return (
    <TabScreen
      title={t('common:tabs.debts')}
      actions={<AddButton accessibilityLabel={t(`add.${segment}`)} onPress={addItem} />}
      isScrollable={false}
    >
      <View style={styles.segments}>
        <ChipBar>
          {DEBT_SEGMENTS.map((name) => (
            <Chip
              key={name}
              label={t(`segments.${name}`)}
              isSelected={name === segment}
              onPress={() => navigation.setParams({ segment: name })}
            />
          ))}
        </ChipBar>
      </View>
      <SegmentList segment={listedSegment} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
