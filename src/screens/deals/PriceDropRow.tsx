import BellRing from 'lucide-react-native/icons/bell-ring';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import { toLocalDate } from '@/domain/dates';
import type { PriceDrop } from '@/domain/deals/watch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRelativeDay } from '@/hooks/useRelativeDay';
import { joinLabels } from '@/i18n/joinLabels';

export function PriceDropRow({ drop }: { drop: PriceDrop }): ReactElement {
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const formatRelativeDay = useRelativeDay();
  return (
    <Row
      title={drop.title}
      subtitle={joinLabels([
        drop.isDemo && t('sample'),
        t(`drops.${drop.kind}.title`),
        formatRelativeDay(toLocalDate(new Date(drop.createdAt))),
      ])}
      icon={drop.kind === 'target' ? BellRing : TrendingDown}
      iconColor="positive"
      trailing={<Amount amount={drop.price} currency={drop.currency} color="positive" />}
      onPress={() => navigation.navigate('ProductDetail', { productId: drop.productId })}
    />
  );
}
