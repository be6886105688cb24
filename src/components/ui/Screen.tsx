import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  Children,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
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
const TOP_CHILD_COUNT = 2;

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  glow?: GlowStrength;
  /** Pass false when the child is its own list, and give that list `useContentPadding()`. */
  isScrollable?: boolean;
}

function ScreenBody({
  children,
  footer,
  isScrollable = true,
}: Omit<ScreenProps, 'header' | 'glow'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFirstFrame = useIsFirstFrame();

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.content, contentPadding]}
        >
          {Children.toArray(children).slice(0, isFirstFrame ? TOP_CHILD_COUNT : undefined)}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.list}>{children}</View>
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
    </>
  );
}

/**
 * Paints the header first, which starts the navigator's transition. The top of the body follows, and
 * then the rest, without blocking input.
 */
export function Screen({ header, glow = 'weak', ...bodyProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isBodyMounted, setIsBodyMounted] = useState(false);
  // Not `useIsFirstFrame`: inside its deferred render, the body's own first frame would be skipped.
  useEffect(() => startTransition(() => setIsBodyMounted(true)), []);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Glow strength={glow} />
      {header}
      {isBodyMounted && <ScreenBody {...bodyProps} />}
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
