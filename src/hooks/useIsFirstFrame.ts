import { useDeferredValue } from 'react';

/** True in a component's first render. The next render follows the paint and does not block input. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
