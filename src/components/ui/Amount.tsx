import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Money } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { AmountOptions } from '@/i18n/numberFormatter';
import { Text, type TextProps } from './Text';

const LONG_HERO_LENGTH = 10;
// Android ignores `writingDirection`, and would put the sign and the symbol after the digits.
const LEFT_TO_RIGHT_MARK = '\u200e';

interface AmountProps extends Money, AmountOptions, Omit<TextProps, 'children'> {}

/** Shows money, or the mask in Privacy Mode. The `hero` variant has a small symbol and cents. */
export function Amount({
  amount,
  currency,
  showsPlus,
  hidesCents,
  style,
  ...textProps
}: AmountProps): ReactElement {
  const format = useFormat();
  const { isRightToLeft } = useTheme();
  const options = { showsPlus, hidesCents };

  if (textProps.variant !== 'hero') {
    return (
      <Text
        weight={textProps.variant === 'figure' ? 'regular' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        {...textProps}
        style={[styles.amount, style]}
      >
        {format.amount(amount, currency, options)}
      </Text>
    );
  }

  const { sign, prefix, integer, suffix } = format.amountParts(amount, currency, options);
  const variant = integer.length >= LONG_HERO_LENGTH ? 'figure' : 'hero';
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      variant={variant}
      style={[styles.amount, styles.hero, style]}
    >
      {isRightToLeft && LEFT_TO_RIGHT_MARK}
      {sign}
      <AmountAffix text={prefix} />
      {integer}
      <AmountAffix text={suffix} />
    </Text>
  );
}

function AmountAffix({ text }: { text: string }): ReactElement {
  return (
    <Text variant="large" color="textSecondary" style={styles.affix}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', letterSpacing: -0.5 },
  hero: { alignSelf: 'flex-start', writingDirection: 'ltr' },
  // A nested line height would override the hero's on iOS and clip its digits.
  affix: { lineHeight: undefined, writingDirection: 'ltr' },
});
