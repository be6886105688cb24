import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ITEM_COLORS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CardForm } from './useCardForm';

export function CardColorField({ form }: { form: CardForm }): ReactElement {
  const { t } = useTranslation('cards');
  const { colors } = useTheme();
  const { field } = useController({ control: form.control, name: 'colorIndex' });
  return (
    <View role="radiogroup" aria-label={t('form.color')} style={styles.row}>
      {ITEM_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`colors.${color}`)}
          aria-checked={index === field.value}
          onPress={() => field.onChange(index)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
            {index === field.value && <Icon icon={Check} color="onAccent" size={16} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets need the gutters of a narrow phone.
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -SPACING.gutter },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
