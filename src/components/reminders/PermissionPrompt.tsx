import type { ReactElement } from 'react';

export function PermissionPrompt(): ReactElement | null {
  return null;
}
