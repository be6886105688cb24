import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '@/App';
import { createI18n } from '@/i18n/createI18n';
import { createPreviewServices, directionStore } from './createPreviewServices';
import { DevPanel } from './panel/DevPanel';

const PHONE_MAX_WIDTH = 430;
const PANEL_MIN_WINDOW_WIDTH = 860;

const services = createPreviewServices();
const panelI18n = createI18n('en');
window.duemap = services;

export function PreviewApp(): ReactElement {
  const { isRightToLeft } = useStore(directionStore);
  const { width } = useWindowDimensions();
  // react-native-web mirrors start and end by this attribute, which React Native's types lack.
  const directionProps = { dir: isRightToLeft ? 'rtl' : 'ltr' };
  return (
    <View style={styles.page}>
      <View {...directionProps} style={styles.phone}>
        <App services={services} />
      </View>
      {width >= PANEL_MIN_WINDOW_WIDTH && (
        <I18nextProvider i18n={panelI18n}>
          <DevPanel services={services} />
        </I18nextProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#232323' },
  phone: { flex: 1, maxWidth: PHONE_MAX_WIDTH, overflow: 'hidden' },
});
