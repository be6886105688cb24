import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';

interface PayButtonProps {
  label: string;
  /** Shows the paid mark at once, before the payment is stored. */
  isPaying: boolean;
  onPress: () => void;
}

export function PayButton({ isPaying, ...buttonProps }: PayButtonProps): ReactElement {
  return (
    <IconButton
      {...buttonProps}
      icon={isPaying ? CircleCheck : Check}
      variant={isPaying ? 'plain' : 'outline'}
      color={isPaying ? 'positive' : 'accent'}
    />
  );
}
