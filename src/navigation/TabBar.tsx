import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { OfflineBanner } from '@/components/deals/OfflineBanner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTint, RADII, SPACING, SPRINGS, withOpacity } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

// A jump across several tabs would otherwise overshoot the capsule.
const INDICATOR_SPRING = { ...SPRINGS.tabIndicator, overshootClamping: true };

/** In the order of the navigator's screens. */
const TABS = [
  { name: 'Home', labelKey: 'tabs.home', icon: House },
  { name: 'Debts', labelKey: 'tabs.debts', icon: CreditCard },
  { name: 'Ledger', labelKey: 'tabs.ledger', icon: Wallet },
  { name: 'Deals', labelKey: 'tabs.deals', icon: Tag },
  { name: 'More', labelKey: 'tabs.more', icon: Ellipsis },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  tab,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'textSecondary';

  function selectTab(): void {
    playSelectionHaptic();
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(tab.name);
  }

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon icon={tab.icon} color={color} size={21} />
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme, isRightToLeft } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [trackWidth, setTrackWidth] = useState(0);
  const indicatorOffset = (state.index * trackWidth * (isRightToLeft ? -1 : 1)) / TABS.length;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, INDICATOR_SPRING) }],
  }));

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <OfflineBanner />
      <View style={styles.capsule}>
        <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
        <View style={styles.veil} />
        <View
          role="tablist"
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <Animated.View aria-hidden style={[styles.indicator, indicatorStyle]} />
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              routeKey={state.routes[index]?.key}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  dock: {
    position: 'absolute',
    start: 0,
    end: 0,
    paddingHorizontal: SPACING.md,
    bottom: 0,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  capsule: {
    padding: 5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    boxShadow: `0 10px 28px ${theme.colors.shadow}`,
    overflow: 'hidden',
  },
  veil: {
    position: 'absolute',
    inset: 0,
    backgroundColor: withOpacity(theme.colors.surface, 0.94),
  },
  track: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: `${100 / TABS.length}%`,
    borderRadius: RADII.pill,
    backgroundColor: getTint(theme, 'accent'),
  },
  tab: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
