import type { Tier } from '@duemap/contracts';
import Crown from 'lucide-react-native/icons/crown';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/dates';
import { useFormat, useSetting } from '@/hooks/useStores';

const APPEARANCES = {
  free: { icon: Sprout, color: 'gray' },
  pro: { icon: Zap, color: 'accent' },
  max: { icon: Crown, color: 'purple' },
} as const;

interface TierCardProps {
  tier: Tier;
  isCurrent: boolean;
  children: ReactNode;
}

export function TierCard({ tier, isCurrent, children }: TierCardProps): ReactElement {
  const { t } = useTranslation('tiers');
  const format = useFormat();
  const expiresAt = useSetting('tierExpiresAt');
  const { icon, color } = APPEARANCES[tier];
  const isPaid = tier !== 'free';
  const subtitle =
    isCurrent && isPaid && expiresAt !== null
      ? t('paidUntil', { date: format.date(toLocalDate(new Date(expiresAt))) })
      : t(`taglines.${tier}`);

  return (
    <Card tint={isPaid ? color : undefined}>
      <HStack gap="md">
        <IconTile icon={icon} color={color} size={44} />
        <VStack gap="none" isFlexible>
          <HStack justify="space-between">
            <Text role="heading" variant="tabTitle">
              {t(`names.${tier}`)}
            </Text>
            {isCurrent && <Badge label={t('current')} color="positive" />}
          </HStack>
          <Text variant="subtitle" color="textSecondary">
            {subtitle}
          </Text>
        </VStack>
      </HStack>
      {children}
    </Card>
  );
}
