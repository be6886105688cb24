import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import { getItemColor, SPACING } from '@/constants/theme';
import type { CardTerms } from '@/domain/cards/card';
import { getUtilization, type MinorUnits } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

interface CardFaceProps {
  card: Pick<CardTerms, 'name' | 'last4' | 'currency' | 'creditLimit' | 'colorIndex'>;
  balance: MinorUnits;
  badge?: ReactNode;
  /** Beside the balance, such as the due date. */
  caption?: string;
  onPress?: () => void;
}

/** The tinted picture of a card, saved or still being typed. */
export function CardFace({ card, balance, badge, caption, onPress }: CardFaceProps): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const utilization = getUtilization(balance, card.creditLimit);
  // A card that is still being typed may have no limit yet.
  const availableCredit = card.creditLimit > 0 ? card.creditLimit - balance : 0;
  const amount = format.amount(Math.abs(availableCredit), card.currency);
  const isOverLimit = availableCredit < 0;

  return (
    <Card tint={getItemColor(card.colorIndex)} onPress={onPress} style={styles.card}>
      <HStack>
        <Text numberOfLines={1} style={styles.title}>
          <Text weight="medium">{card.name}</Text>
          {card.last4 !== null && (
            <Text variant="subtitle" color="textSecondary">{` ·· ${card.last4}`}</Text>
          )}
        </Text>
        {badge}
      </HStack>
      <VStack gap="xs">
        <HStack justify="space-between" align="baseline" wraps style={styles.line}>
          <Amount
            amount={balance}
            currency={card.currency}
            variant="figure"
            style={styles.shrinking}
          />
          <Text variant="subtitle" color="textSecondary">
            {caption}
          </Text>
        </HStack>
        <VStack aria-hidden>
          <ProgressBar
            ratio={utilization}
            label={t('utilization')}
            color={getUtilizationColor(utilization)}
          />
        </VStack>
      </VStack>
      <HStack justify="space-between" wraps style={styles.line}>
        <Text variant="subtitle" color={isOverLimit ? 'negative' : 'textSecondary'}>
          {t(isOverLimit ? 'tile.overLimit' : 'tile.available', { amount })}
        </Text>
        <Text variant="subtitle" color="textSecondary">
          {t('tile.used', { percent: format.percent(utilization) })}
        </Text>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  line: { rowGap: 0 },
  title: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
