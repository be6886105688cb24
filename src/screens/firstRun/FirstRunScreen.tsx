import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function FirstRunScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
