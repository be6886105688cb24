import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING, type ColorName } from '@/constants/theme';
import type { Money } from '@/domain/money';

export interface DebtTileProps {
  name: string;
  last4?: string | null;
  tint: ColorName | undefined;
  balance: Money;
  badge?: ReactNode;
  isReadOnly?: boolean;
  /** Beside the balance, such as the due date. */
  caption?: string;
  /** The progress bar under the balance. */
  children: ReactNode;
  onPress?: () => void;
}

/** The tinted picture of a card or a loan. */
export function DebtTile(props: DebtTileProps): ReactElement {
  const { name, last4, tint, balance, badge, isReadOnly, caption, children, onPress } = props;
  const { t } = useTranslation();
  return (
    <Card tint={tint} onPress={onPress} style={styles.card}>
      <HStack>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
          {last4 ? <Text variant="subtitle" color="textSecondary">{` ·· ${last4}`}</Text> : null}
        </Text>
        {isReadOnly && (
          <View accessible role="img" aria-label={t('readOnly.badge')}>
            <Icon icon={Lock} color="textSecondary" size={16} />
          </View>
        )}
        {badge}
      </HStack>
      <HStack justify="space-between" align="baseline" wraps style={styles.balanceLine}>
        <Amount {...balance} variant="figure" style={styles.balance} />
        <Text variant="subtitle" color="textSecondary">
          {caption}
        </Text>
      </HStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.lg },
  name: { flex: 1 },
  balanceLine: { rowGap: 0, marginTop: SPACING.xs, marginBottom: 2 },
  balance: { flexShrink: 1 },
});
