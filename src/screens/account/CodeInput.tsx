import { SIGN_IN_CODE_LENGTH } from '@duemap/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { RADII, SPACING } from '@/constants/theme';
import { normalizeDigits } from '@/domain/amountInput';
import { createStyleHook } from '@/hooks/useTheme';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible field over a box per digit, so that paste and autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();

  function handleChangeText(text: string): void {
    onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.active, hasError && styles.invalid]}
          >
            <Text variant="figure">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChangeText}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isRightToLeft }) => ({
  // Digits read left to right in every language.
  boxes: { flexDirection: isRightToLeft ? 'row-reverse' : 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.surface },
}));
