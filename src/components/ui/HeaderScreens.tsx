import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';
import { Text } from './Text';

export interface HeaderScreenProps extends Omit<ScreenProps, 'header' | 'glow'> {
  title: string;
  /** Round buttons, and on a tab the Add pill. */
  actions?: ReactNode;
}

/** The root screen of a tab: title at the start, actions at the end. */
export function TabScreen({ title, actions, ...screenProps }: HeaderScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="tabTitle" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
  return <Screen {...screenProps} header={header} glow="normal" />;
}

/** A pushed screen: back button and centered title. */
export function StackScreen({ title, actions, ...screenProps }: HeaderScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          isDirectional
          onPress={navigation.goBack}
        />
      </View>
      <Text role="heading" variant="title" numberOfLines={2} isCentered style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.endSide]}>{actions}</View>
    </View>
  );
  return <Screen {...screenProps} header={header} />;
}

/** Shown when a link or a notification names an item that no longer exists. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('appName')}>
      <EmptyState
        icon={SearchX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('actions.close'), onPress: navigation.goBack }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET + 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  side: { minWidth: TOUCH_TARGET, flexDirection: 'row', gap: SPACING.sm },
  endSide: { justifyContent: 'flex-end' },
});
