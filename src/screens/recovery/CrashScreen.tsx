import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <VStack isFlexible justify="center">
        <EmptyState
          icon={TriangleAlert}
          iconColor="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
        />
      </VStack>
    </Screen>
  );
}
