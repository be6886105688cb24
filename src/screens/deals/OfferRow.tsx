import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { countDaysBetween } from '@/domain/dates';
import type { Offer } from '@/domain/deals/offer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useToday } from '@/hooks/useStores';
import { OFFER_APPEARANCES } from './dealAppearance';
import { joinLabels, type ColoredLabel } from './productLabels';
import { OfferStar } from './StarButtons';

const ENDING_SOON_DAY_COUNT = 7;

export function useOfferValidity({ status, expiryDate }: Offer): ColoredLabel {
  const { t } = useTranslation('deals');
  const format = useFormat();
  const today = useToday();
  if (status === 'delisted') return { label: t('delisted'), color: 'textSecondary' };
  if (expiryDate === null) return { label: t('offers.noEnd'), color: 'textSecondary' };
  const date = format.monthDay(expiryDate);
  if (status === 'expired') return { label: t('offers.expired', { date }), color: 'textSecondary' };
  const count = countDaysBetween(today, expiryDate);
  if (count > ENDING_SOON_DAY_COUNT)
    return { label: t('offers.ends', { date }), color: 'textSecondary' };
  const label = count === 0 ? t('offers.endsToday') : t('offers.endsInDays', { count });
  return { label, color: 'warning' };
}

export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const validity = useOfferValidity(offer);
  const { icon, color } = OFFER_APPEARANCES[offer.kind];
  const isActive = offer.status === 'active';
  return (
    <Row
      title={offer.title}
      titleColor={isActive ? 'text' : 'textSecondary'}
      subtitle={`${joinLabels([offer.isDemo && t('sample'), offer.merchant])}\n${validity.label}`}
      subtitleColor={validity.color}
      icon={icon}
      iconColor={isActive ? color : 'gray'}
      control={<OfferStar offer={offer} variant="plain" />}
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
    />
  );
}
