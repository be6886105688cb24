import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHero } from '@/components/debts/DetailHero';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { RewardStatusBadge } from '@/components/rewards/RewardStatusBadge';
import { REWARD_APPEARANCE } from '@/components/schedule/kindAppearance';
import { Banner } from '@/components/ui/Banner';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { EditButton } from '@/components/ui/EditButton';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/constants/routes';
import { getRewardStatus } from '@/domain/rewards/reward';
import { usePointsFormat } from '@/hooks/usePointsFormat';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import { deleteReward } from '@/stores/rewards/rewardActions';
import { useReward } from './useReward';

export function RewardDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RewardDetail'>): ReactElement {
  const { t } = useTranslation('rewards');
  const { rewardId } = route.params;
  const stores = useStores();
  const format = useFormat();
  const formatPoints = usePointsFormat();
  const describeDay = useRelativeDay();
  const today = useToday();
  const reward = useReward(rewardId);
  if (!reward) return <NotFoundScreen />;

  const { program, points, expiryDate, isDemo } = reward;
  const status = getRewardStatus(reward, today);

  function openForm(): void {
    navigation.navigate('RewardForm', { rewardId });
  }

  return (
    <StackScreen title={program} actions={<EditButton onPress={openForm} />}>
      <DetailHero
        tint={status === 'expired' ? 'gray' : REWARD_APPEARANCE.iconColor}
        label={t('points')}
        badge={<RewardStatusBadge status={status} />}
        figure={<Text variant="hero">{formatPoints(points)}</Text>}
        actions={[{ label: t('update'), variant: 'secondary', onPress: openForm }]}
      >
        <StatRow>
          <Stat label={t('expiryDate')}>
            {expiryDate ? format.date(expiryDate) : t('noExpiry')}
          </Stat>
          {expiryDate !== null && (
            <Stat label={t(status === 'expired' ? 'status.expired' : 'expires')} align="flex-end">
              {describeDay(expiryDate)}
            </Stat>
          )}
        </StatRow>
      </DetailHero>
      {expiryDate !== null && status !== 'active' && (
        <Banner
          icon={Hourglass}
          color={status === 'expiring' ? 'warning' : 'gray'}
          message={t(`${status}Notice`, { date: format.monthDay(expiryDate) })}
        />
      )}
      {expiryDate !== null && (
        <RowGroup>
          <ReminderRow target={{ targetType: 'reward', targetId: rewardId, isDemo }} />
        </RowGroup>
      )}
      {isDemo && <DemoItemBanner />}
      <DeleteButton
        label={t('delete.action')}
        itemName={program}
        message={t('delete.message')}
        onDelete={() => deleteReward(stores, rewardId)}
      />
    </StackScreen>
  );
}
