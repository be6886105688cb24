import Gift from 'lucide-react-native/icons/gift';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RewardStatusBadge } from '@/components/rewards/RewardStatusBadge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/domain/money';
import { compareRewards, getRewardStatus, type Reward } from '@/domain/rewards/reward';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePointsFormat } from '@/hooks/usePointsFormat';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { SegmentList, type SegmentProps } from './SegmentList';

const GROUP_ORDER = ['expiring', 'active', 'expired'] as const;

function RewardRow({ reward }: { reward: Reward }): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormat();
  const formatPoints = usePointsFormat();
  const navigation = useAppNavigation();
  const status = getRewardStatus(reward, useToday());
  const { id, program, points, expiryDate } = reward;
  return (
    <Row
      icon={Gift}
      iconColor={status === 'expired' ? 'gray' : 'yellow'}
      title={program}
      subtitle={expiryDate ? t('until', { date: format.date(expiryDate) }) : t('noExpiry')}
      trailing={
        <>
          <Text weight="medium">{formatPoints(points)}</Text>
          <RewardStatusBadge status={status} />
        </>
      }
      onPress={() => navigation.navigate('RewardDetail', { rewardId: id })}
    />
  );
}

export function RewardsSegment({ header, onAdd }: SegmentProps): ReactElement {
  const { t } = useTranslation('debts');
  const today = useToday();
  const formatPoints = usePointsFormat();
  const { rewards } = useStore(useStores().rewards);

  const groups = useMemo(
    () =>
      GROUP_ORDER.map((status) => ({
        items: rewards
          .filter((reward) => getRewardStatus(reward, today) === status)
          .sort(compareRewards),
      })),
    [rewards, today],
  );
  const [expiringPoints = 0, activePoints = 0] = groups.map(({ items }) =>
    sumBy(items, ({ points }) => points),
  );

  return (
    <SegmentList
      header={header}
      layout="rows"
      groups={groups}
      total={
        <Card>
          <StatRow>
            <Stat label={t('totals.points')}>
              <Text variant="large" weight="medium">
                {formatPoints(activePoints + expiringPoints)}
              </Text>
            </Stat>
            <Stat label={t('totals.expiring')} align="flex-end">
              <Text variant="large" weight="medium" color={expiringPoints > 0 ? 'warning' : 'text'}>
                {formatPoints(expiringPoints)}
              </Text>
            </Stat>
          </StatRow>
        </Card>
      }
      emptyState={
        <EmptyState
          icon={Gift}
          iconColor="yellow"
          title={t('empty.rewards.title')}
          message={t('empty.rewards.message')}
          action={{ label: t('empty.rewards.action'), onPress: onAdd }}
        />
      }
      getItemId={({ id }) => id}
      renderItem={(reward) => <RewardRow reward={reward} />}
    />
  );
}
