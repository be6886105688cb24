import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A sheet adds 1 when it opens and -1 when it closes. */
export const SheetCountContext = createContext<(update: (count: number) => number) => void>(
  () => undefined,
);

/**
 * Draws sheets over `children`. They are views of the app and not native modals, so that toasts and
 * the lock screen cover them.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <PortalProvider shouldAddRootHost={false}>
        {/* A flattened view that gains `aria-hidden` detaches and reattaches the native stack. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
