import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';

export function ErrorBanner({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return (
    <View role="alert" aria-live="polite">
      <Banner icon={CircleAlert} color="negative" message={message} />
    </View>
  );
}
