import { createContext, useContext } from 'react';

/** Closes the stores, runs `whileClosed`, and opens them again. */
export type RestartApp = (whileClosed?: () => Promise<void>) => void;

export const RestartContext = createContext<RestartApp>(() => undefined);

export function useRestartApp(): RestartApp {
  return useContext(RestartContext);
}
