import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardPaymentSheet } from '@/components/cards/CardPaymentSheet';
import { CardStatusBadge } from '@/components/cards/CardStatusBadge';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import { getItemColor } from '@/constants/theme';
import type { CardSummary } from '@/domain/cards/cardSummary';
import { useFormat } from '@/hooks/useStores';
import { BalanceSheet } from './BalanceSheet';

interface BalanceCardProps {
  summary: CardSummary;
  isReadOnly: boolean;
}

export function BalanceCard({ summary, isReadOnly }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('cards');
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'payment' | 'balance' | null>(null);
  const { card, balance, availableCredit, utilization } = summary;
  const { currency } = card;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card tint={getItemColor(card.colorIndex)}>
      <VStack gap="none">
        <HStack justify="space-between">
          <Text variant="subtitle" color="textSecondary">
            {t(balance < 0 ? 'detail.inCredit' : 'balance')}
            {card.last4 !== null && ` ·· ${card.last4}`}
          </Text>
          <CardStatusBadge summary={summary} />
        </HStack>
        <Amount amount={balance} currency={currency} variant="hero" />
      </VStack>
      <ProgressBar
        ratio={utilization}
        label={t('utilization')}
        color={getUtilizationColor(utilization)}
      />
      <StatRow>
        <Stat label={t('available')}>
          <Amount
            amount={availableCredit}
            currency={currency}
            color={availableCredit < 0 ? 'negative' : 'text'}
          />
        </Stat>
        <Stat label={t('limit')}>
          <Amount amount={card.creditLimit} currency={currency} />
        </Stat>
        <Stat label={t('utilization')}>{format.percent(utilization)}</Stat>
      </StatRow>
      <HStack wraps>
        <Button
          label={t('payments.log')}
          isCompact
          style={styles.button}
          onPress={() => setOpenSheet('payment')}
        />
        {!isReadOnly && (
          <Button
            label={t('detail.updateBalance')}
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => setOpenSheet('balance')}
          />
        )}
      </HStack>
      {openSheet === 'payment' && <CardPaymentSheet cardId={card.id} onClose={closeSheet} />}
      {openSheet === 'balance' && <BalanceSheet summary={summary} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
