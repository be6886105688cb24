import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RootScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { ItemList } from './ItemList';
import { UpcomingList } from './UpcomingList';

const VIEWS = ['upcoming', 'items'] as const;

export function RemindersScreen({ route, navigation }: RootScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation('reminders');
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'upcoming';
  const listView = useDeferredValue(view);

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <View style={styles.views}>
        <SegmentedControl
          label={t('title')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </View>
      {listView === 'upcoming' ? <UpcomingList /> : <ItemList />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
