import type { ReactElement } from 'react';

export function OfflineBanner(): ReactElement | null {
  return null;
}
