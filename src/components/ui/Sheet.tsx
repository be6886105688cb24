import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, SPRINGS } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { createStyleHook } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { SheetCountContext } from './SheetHost';
import { Text } from './Text';

const INITIAL_SCRIM_OPACITY = 0.3;
const ENTRY_OFFSET = 360;
const DISMISS_OFFSET = 110;
const SHEET_SPRING = { ...SPRINGS.entry, overshootClamping: true };

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet for a short task. It is open while mounted. Its children render in a portal, where
 * only the navigation context and the app's root providers reach them.
 */
export function Sheet(props: SheetProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const setOpenSheetCount = useContext(SheetCountContext);
  const { onClose } = props;

  useAndroidBack(onClose);
  // A notification tap can navigate away from the screen that owns the sheet.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetOverlay {...props} />
      </NavigationContext>
    </Portal>
  );
}

/** The scrim answers the tap in the first frame, and the panel slides in once it has rendered. */
function SheetOverlay(props: SheetProps): ReactElement {
  const styles = useStyles();
  const isFirstFrame = useIsFirstFrame();
  const opacity = useSharedValue(INITIAL_SCRIM_OPACITY);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const { title, onClose } = props;

  useEffect(() => opacity.set(withSpring(1, SHEET_SPRING)), [opacity]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {!isFirstFrame && <SheetPanel {...props} />}
    </View>
  );
}

function SheetPanel({ title, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) onClose();
      offset.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('actions.close')} variant="outline" onPress={onClose} />
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
  },
  handle: {
    position: 'absolute',
    top: 10,
    start: '50%',
    width: 42,
    height: 5,
    marginStart: -21,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchTrack,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
}));
