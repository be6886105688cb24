import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useTheme';

/** Joins its direct children with hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a row group, for a virtualized list that renders its rows separately. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopStartRadius: RADII.group, borderTopEndRadius: RADII.group },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADII.group,
    borderBottomEndRadius: RADII.group,
  },
}));
