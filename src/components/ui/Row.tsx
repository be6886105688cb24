import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A long amount leaves the labels a narrow column, in which a long name would run on. */
const MAX_SUBTITLE_LINE_COUNT = 6;

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Applies beside `trailing`. */
  maxSubtitleLineCount?: number;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Secondary text at the end, such as a setting's current choice. */
  value?: string;
  /** Passive content at the end, such as an amount or a badge. */
  trailing?: ReactNode;
  /** A separate control after the row, such as a pay button or a switch. */
  control?: ReactNode;
  showsChevron?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  maxSubtitleLineCount = MAX_SUBTITLE_LINE_COUNT,
  icon,
  iconColor,
  value,
  trailing,
  control,
  showsChevron = false,
  onPress,
  ...touchableProps
}: RowProps): ReactElement {
  const mainStyle = [styles.main, Boolean(control) && styles.mainBeforeControl];
  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={value === undefined ? styles.labels : styles.labelsBeforeValue}>
        <Text weight="medium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="subtitle"
            color={subtitleColor}
            numberOfLines={trailing ? maxSubtitleLineCount : undefined}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <Text color="textSecondary" numberOfLines={1} style={styles.valueText}>
            {value}
          </Text>
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {showsChevron && <Icon icon={ChevronRight} color="textSecondary" size={16} isDirectional />}
    </>
  );
  const main = onPress ? (
    <Touchable {...touchableProps} onPress={() => onPress()} style={mainStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={mainStyle}>
      {content}
    </View>
  );

  if (!control) return main;
  return (
    <View style={styles.rowWithControl}>
      {main}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithControl: { flexDirection: 'row', alignItems: 'center', paddingEnd: 10 },
  main: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  mainBeforeControl: { flex: 1, paddingEnd: SPACING.xs },
  labels: { flex: 1, minWidth: 84, gap: 1 },
  labelsBeforeValue: { flexShrink: 1, gap: 1 },
  value: { flex: 1, minWidth: 36, alignItems: 'flex-end' },
  valueText: { maxWidth: '100%' },
  trailing: { flexShrink: 1, maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
});
