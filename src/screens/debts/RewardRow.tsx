import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RewardStatusBadge } from '@/components/rewards/RewardStatusBadge';
import { REWARD_APPEARANCE } from '@/components/schedule/kindAppearance';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getRewardStatus, type Reward } from '@/domain/rewards/reward';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePointsFormat } from '@/hooks/usePointsFormat';
import { useFormat, useToday } from '@/hooks/useStores';

export function RewardRow({ reward }: { reward: Reward }): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormat();
  const formatPoints = usePointsFormat();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const status = getRewardStatus(reward, useToday());
  const { id, program, points, expiryDate } = reward;
  return (
    <Row
      icon={isNarrow ? undefined : REWARD_APPEARANCE.icon}
      iconColor={status === 'expired' ? 'gray' : REWARD_APPEARANCE.iconColor}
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
