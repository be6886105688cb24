import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { createStyleHook } from '@/hooks/useTheme';
import { Glow, type GlowStrength } from './Glow';

/** The padding that keeps scrolling content inside the gutters and clear of the bottom bars. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomBarHeight = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return useMemo(
    () => ({ paddingHorizontal: SPACING.gutter, paddingBottom: bottomBarHeight + SPACING.xl }),
    [bottomBarHeight],
  );
}

/** About what fills the top half of a phone. */
const FIRST_FRAME_CHILD_COUNT = 2;

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  glow?: GlowStrength;
  /** Pass false when the child is its own list, and give that list `useContentPadding()`. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  glow = 'weak',
  isScrollable = true,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  // The first frame answers the tap with the top of the screen. The rest follows without blocking.
  const isFirstFrame = useIsFirstFrame();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Glow strength={glow} />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {Children.toArray(children).slice(0, isFirstFrame ? FIRST_FRAME_CHILD_COUNT : undefined)}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.list}>{!isFirstFrame && children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md },
  list: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.background,
  },
}));
