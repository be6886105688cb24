import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

interface FeedTextProps extends Omit<TextProps, 'children'> {
  text: string;
}

/** Text in any language. Without the isolate, a right-to-left layout shows "5% back" as "back 5%". */
export function FeedText({ text, ...textProps }: FeedTextProps): ReactElement {
  const { isRightToLeft } = useTheme();
  return <Text {...textProps}>{isRightToLeft ? `\u2068${text}\u2069` : text}</Text>;
}
