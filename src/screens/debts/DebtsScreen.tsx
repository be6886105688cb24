import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/ui/AddButton';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { TabScreen } from '@/components/ui/HeaderScreens';
import type { TabRoutes } from '@/constants/routes';
import { DEBT_SEGMENTS } from '@/constants/routes/loans';
import { SPACING } from '@/constants/theme';
import { CardsSegment } from './CardsSegment';
import { LoansSegment } from './LoansSegment';
import { RewardsSegment } from './RewardsSegment';
import { SubscriptionsSegment } from './SubscriptionsSegment';
import { ToolTiles } from './ToolTiles';
import { useAddItem } from './useAddItem';

export function DebtsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Debts'>): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const segment = DEBT_SEGMENTS.find((name) => name === route.params?.segment) ?? 'cards';
  const addItem = useAddItem(segment);

  function renderSegment(): ReactElement {
    const props = { header: <ToolTiles />, onAdd: addItem };
    if (segment === 'cards') return <CardsSegment {...props} />;
    if (segment === 'subscriptions') return <SubscriptionsSegment {...props} />;
    if (segment === 'rewards') return <RewardsSegment {...props} />;
    return <LoansSegment {...props} key={segment} kind={segment} />;
  }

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
      {renderSegment()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
