import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADII, SPACING, SPRINGS } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { dismissToast, type Toast } from '@/stores/toasts/toastStore';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const BOTTOM_BAR_CLEARANCE = 88;
const ENTRY_OFFSET = 24;

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'positive' },
  error: { icon: CircleAlert, color: 'negative' },
  info: { icon: Info, color: 'info' },
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useStore(useStores().toasts, (state) => state.toast);
  return toast && <ToastView toast={toast} />;
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { run } = useAction();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const { message, tone = 'success', undo } = toast;

  useEffect(() => {
    offset.set(withSpring(0, SPRINGS.entry));
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(stores), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, stores, offset]);

  function runUndo(action: () => Promise<unknown>): void {
    dismissToast(stores);
    void run(action);
  }

  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
      <KeyboardStickyView>
        <Animated.View role="alert" style={[styles.toast, entryStyle]}>
          <Icon {...TONE_ICONS[tone]} />
          <Text variant="subtitle" weight="medium" style={styles.message}>
            {message}
          </Text>
          {undo && (
            <Button
              label={t('actions.undo')}
              variant="plain"
              isCompact
              onPress={() => runUndo(undo)}
            />
          )}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  frame: { position: 'absolute', start: SPACING.gutter, end: SPACING.gutter },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: SPACING.lg,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.md, paddingEnd: SPACING.sm },
}));
