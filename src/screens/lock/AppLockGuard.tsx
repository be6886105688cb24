import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { isContentHidden } from '@/stores/lock/lockStore';
import { LockScreen } from './LockScreen';

/** Keeps `children` mounted under the lock screen, so that a half-filled form survives. */
export function AppLockGuard({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useStore(useStores().lock, isContentHidden);
  return (
    <>
      {/* A flattened view that gains `aria-hidden` detaches and reattaches the native stack. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
