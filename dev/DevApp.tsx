import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Loads one platform's root only, because some device modules fail at import in a browser. */
async function loadRoot(): Promise<ReactElement> {
  if (Platform.OS === 'web') {
    const { PreviewApp } = await import('./preview/PreviewApp');
    return <PreviewApp />;
  }
  const { PhoneApp } = await import('./PhoneApp');
  return <PhoneApp />;
}

export function DevApp(): ReactElement | null {
  const [root, setRoot] = useState<ReactElement | null>(null);
  useEffect(() => {
    void loadRoot().then(setRoot);
  }, []);
  return root;
}
