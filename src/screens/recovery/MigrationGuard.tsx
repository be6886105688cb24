import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { RestartContext, type RestartApp } from '@/hooks/useRestartApp';
import type { AppServices } from '@/services/services';
import type { Stores } from '@/stores/createStores';
import { launchStores, type LaunchResult } from '@/stores/launchStores';
import { RecoveryScreen } from './RecoveryScreen';

interface MigrationGuardProps {
  services: AppServices;
  children: (stores: Stores) => ReactElement;
}

/** Opens and migrates the stored data. A failure leads to recovery, never to an empty app. */
export function MigrationGuard({ services, children }: MigrationGuardProps): ReactElement | null {
  const [request, setRequest] = useState<{ beforeOpen?: () => Promise<void> }>({});
  const [result, setResult] = useState<LaunchResult | null>(null);

  useEffect(() => {
    void launchStores(services, request.beforeOpen).then((launchResult) => {
      setResult(launchResult);
      hideSplashScreen();
    });
  }, [services, request]);

  const restartApp = useCallback<RestartApp>(
    (whileClosed) => {
      setResult(null);
      setRequest({
        async beforeOpen() {
          if (result?.status === 'ready') await result.stores.database.close();
          await whileClosed?.();
        },
      });
    },
    [result],
  );

  if (!result) return null;
  return (
    <RestartContext value={restartApp}>
      {result.status === 'ready' ? (
        children(result.stores)
      ) : (
        <RecoveryScreen services={services} failure={result} />
      )}
    </RestartContext>
  );
}
