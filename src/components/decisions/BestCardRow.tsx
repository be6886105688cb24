import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { getItemColor } from '@/constants/theme';
import { findMerchantOffer, toCategoryId } from '@/domain/decisions/offerMatching';
import type { Money } from '@/domain/money';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCardRanking } from '@/hooks/useCardRanking';
import { useAddCard } from '@/hooks/useCardSummaries';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOffers } from '@/hooks/useOffers';
import { useFormat, useSetting } from '@/hooks/useStores';

interface BestCardRowProps {
  price: Money;
  /** Becomes the note of a purchase that is recorded from the ranking. */
  title: string;
  merchant: string | null;
}

/** The best card for a price, the day the money would leave, and the merchant's offer. */
export function BestCardRow({ price, title, merchant }: BestCardRowProps): ReactElement {
  const { t } = useTranslation('decisions');
  const navigation = useAppNavigation();
  const format = useFormat();
  const region = useSetting('region');
  const offers = useOffers();
  const addCard = useAddCard();
  const { ranked, excluded } = useCardRanking(price);
  const icon = useIsNarrow() ? undefined : CreditCard;
  const [best] = ranked;

  const offer = merchant ? findMerchantOffer(offers, merchant, region) : undefined;
  const offerText = offer?.cashbackPct
    ? t('bestCard.offer', { percent: format.percent(offer.cashbackPct / 100, 1) })
    : offer?.title;
  const joinLines = (...lines: (string | null | undefined)[]): string =>
    lines.filter(Boolean).join('\n');
  const openRanking = (): void =>
    navigation.navigate('WhichCard', {
      ...price,
      categoryId: toCategoryId('shopping'),
      note: title,
    });

  if (!best) {
    const state = excluded.length > 0 ? 'noneFits' : 'noCards';
    return (
      <Row
        icon={icon}
        iconColor="gray"
        title={t(`bestCard.${state}.title`)}
        subtitle={joinLines(t(`bestCard.${state}.message`), offerText)}
        showsChevron
        onPress={state === 'noCards' ? addCard : openRanking}
      />
    );
  }

  const { card } = best.summary;
  const timingText = t('bestCard.timing', {
    days: t('daysToPay', { count: best.dayCount }),
    date: format.monthDay(best.dueDate),
  });
  const hasInterest = best.interestRisk === 'overdue' || best.interestRisk === 'carrying';
  return (
    <Row
      icon={icon}
      iconColor={getItemColor(card.colorIndex)}
      title={t('bestCard.title', { name: card.name })}
      subtitle={joinLines(timingText, offerText, hasInterest ? t('bestCard.interest') : null)}
      showsChevron
      onPress={openRanking}
    />
  );
}
