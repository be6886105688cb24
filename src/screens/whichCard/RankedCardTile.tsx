import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getUtilizationColor } from '@/constants/statusColors';
import { getItemColor, type ColorName } from '@/constants/theme';
import type { RankedCard } from '@/domain/decisions/cardRanking';
import { roundAmount } from '@/domain/money';
import { useFormat } from '@/hooks/useStores';

function Note({
  icon,
  color,
  text,
}: {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}): ReactElement {
  return (
    <HStack>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="subtitle" color={color} style={styles.flexible}>
        {text}
      </Text>
    </HStack>
  );
}

interface RankedCardTileProps {
  card: RankedCard;
  rank: number;
  categoryId: string | null;
  onRecord: () => void;
}

export function RankedCardTile({
  card: ranked,
  rank,
  categoryId,
  onRecord,
}: RankedCardTileProps): ReactElement {
  const { t } = useTranslation(['decisions', 'cards']);
  const format = useFormat();
  const { summary, amount, reason, dayCount, dueDate, utilizationAfter, interestRisk } = ranked;
  const { name, currency, colorIndex } = summary.card;
  const color = getItemColor(colorIndex);
  const isBest = rank === 1;
  const cashBack = summary.cashBackRates.find((rate) => rate.categoryId === categoryId);

  return (
    <Card tint={isBest ? color : undefined}>
      <HStack gap="md">
        <IconTile icon={CreditCard} color={color} />
        <VStack gap="none" isFlexible>
          <HStack>
            <Text role="heading" weight="semibold" numberOfLines={2} style={styles.flexible}>
              {name}
            </Text>
            <Badge
              label={isBest ? t('whichCard.best') : t('whichCard.rank', { rank })}
              color={isBest ? 'positive' : 'gray'}
            />
          </HStack>
          <Text variant="subtitle" color="textSecondary">
            {t(`reasons.${reason}`)}
          </Text>
        </VStack>
      </HStack>
      <StatRow>
        <Stat label={t('cards:tile.due', { date: format.monthDay(dueDate) })}>
          {t('daysToPay', { count: dayCount })}
        </Stat>
        <Stat label={t('cards:utilization')}>
          <HStack gap="xs">
            <Text color="textSecondary">{format.percent(summary.utilization)}</Text>
            <Icon icon={ArrowRight} color="textSecondary" size={14} isDirectional />
            <Text weight="medium" color={getUtilizationColor(utilizationAfter)}>
              {format.percent(utilizationAfter)}
            </Text>
          </HStack>
        </Stat>
      </StatRow>
      {cashBack && (
        <Note
          icon={BadgePercent}
          color="positive"
          text={t('whichCard.cashBack', {
            percent: format.percent(cashBack.percent / 100, 2),
            amount: format.amount(roundAmount((amount * cashBack.percent) / 100), currency),
          })}
        />
      )}
      {interestRisk && (
        <Note
          icon={TriangleAlert}
          color={interestRisk === 'overdue' ? 'negative' : 'warning'}
          text={t(`interestRisks.${interestRisk}`)}
        />
      )}
      <Button
        label={t('whichCard.record', { amount: format.amount(amount, currency) })}
        accessibilityLabel={t('whichCard.recordOn', {
          amount: format.amount(amount, currency),
          name,
        })}
        variant={isBest ? 'primary' : 'secondary'}
        isCompact
        onPress={onRecord}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
