import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldError, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The props that bind a field of type `Value` to a form. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

interface FieldFrameProps {
  children: ReactNode;
  /** Its message is a `validation` key, or a key with its namespace, such as `cards:errors.last4`. */
  error: FieldError | undefined;
  hint?: string;
}

/** Puts the error or the hint under a field. */
export function FieldFrame({ children, error, hint }: FieldFrameProps): ReactElement {
  const { t } = useTranslation('validation');
  return (
    <View>
      {children}
      {error && (
        <Text role="alert" variant="subtitle" color="negative" style={styles.note}>
          {t(error.message ?? 'invalid', { defaultValue: t('invalid') })}
        </Text>
      )}
      {!error && hint !== undefined && (
        <Text variant="subtitle" color="textSecondary" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -8, paddingHorizontal: 14, paddingBottom: 12 },
});
