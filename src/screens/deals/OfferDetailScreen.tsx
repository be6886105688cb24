import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoItemBanner } from '@/components/notices/ItemNotices';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { NotFoundScreen, StackScreen } from '@/components/ui/HeaderScreens';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack } from '@/components/ui/Stack';
import type { RootScreenProps } from '@/constants/routes';
import type { Offer } from '@/domain/deals/offer';
import { toCategoryId } from '@/domain/decisions/offerMatching';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOffers } from '@/hooks/useOffers';
import { useFormat } from '@/hooks/useStores';
import { OFFER_APPEARANCES } from './dealAppearance';
import { FeedText } from './FeedText';
import { MerchantButton } from './MerchantButton';
import { useOfferValidity } from './OfferRow';
import { OfferStar } from './StarButtons';

export function OfferDetailScreen({ route }: RootScreenProps<'OfferDetail'>): ReactElement {
  const offer = useOffers().find(({ id }) => id === route.params.offerId);
  return offer ? <OfferDetail offer={offer} /> : <NotFoundScreen />;
}

function OfferDetail({ offer }: { offer: Offer }): ReactElement {
  const { merchant, kind, cashbackPct, expiryDate, spendingCategory, url } = offer;
  const { t } = useTranslation(['deals', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const validity = useOfferValidity(offer);
  const isActive = offer.status === 'active';
  const color = isActive ? OFFER_APPEARANCES[kind].color : 'gray';

  function openWhichCard(): void {
    const categoryId = spendingCategory === null ? undefined : toCategoryId(spendingCategory);
    navigation.navigate('WhichCard', { categoryId, note: merchant });
  }

  return (
    <StackScreen
      title={merchant}
      actions={<OfferStar offer={offer} variant="header" />}
      footer={isActive && url !== null && <MerchantButton merchant={merchant} url={url} />}
    >
      <Card tint={color}>
        <HStack justify="space-between" wraps>
          <IconTile icon={OFFER_APPEARANCES[kind].icon} color={color} size={56} />
          <Badge {...validity} />
        </HStack>
        <FeedText role="heading" variant="tabTitle" text={offer.title} />
        {offer.description ? <FeedText color="textSecondary" text={offer.description} /> : null}
      </Card>
      <RowGroup>
        <Row title={t('offers.kind')} value={t(`offers.kinds.${kind}`)} />
        {cashbackPct !== null && (
          <Row title={t('offers.rate')} value={format.percent(cashbackPct / 100, 2)} />
        )}
        {expiryDate !== null && <Row title={t('offers.lastDay')} value={format.date(expiryDate)} />}
        <Row title={t('offers.region')} value={t(`common:regions.${offer.region}`)} />
      </RowGroup>
      {isActive && (
        <RowGroup>
          <Row
            icon={WandSparkles}
            title={t('offers.whichCard')}
            subtitle={t('offers.whichCardHint')}
            showsChevron
            onPress={openWhichCard}
          />
        </RowGroup>
      )}
      {offer.isDemo && <DemoItemBanner />}
    </StackScreen>
  );
}
