import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { TEXT_VARIANTS, TOUCH_TARGET } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALE } from './Text';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
  align?: 'start' | 'end';
}

export function TextInput({ align = 'start', style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme, isRightToLeft } = useTheme();
  // Unlike Text, TextInput does not swap left and right in a mirrored layout.
  const textAlign = (align === 'start') === isRightToLeft ? 'right' : 'left';
  return (
    <NativeTextInput
      // The button above iOS's number pads, which have no return key, is otherwise in English.
      inputAccessoryViewButtonLabel={t('actions.done')}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      {...props}
      style={[styles.input, { textAlign }, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: TEXT_VARIANTS.body.size,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
