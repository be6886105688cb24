import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { countDaysBetween } from '@/domain/dates';
import type { Offer } from '@/domain/deals/offer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat, useToday } from '@/hooks/useStores';
import { joinLabels } from '@/i18n/joinLabels';
import { OFFER_APPEARANCES } from './dealAppearance';
import { FeedText } from './FeedText';
import { type ColoredLabel } from './productLabels';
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
    <HStack gap="none">
      <Touchable
        onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
        style={styles.main}
      >
        <IconTile icon={icon} color={isActive ? color : 'gray'} size={48} />
        <VStack gap="none" isFlexible>
          <FeedText
            weight="medium"
            color={isActive ? 'text' : 'textSecondary'}
            numberOfLines={2}
            text={offer.title}
          />
          <View style={styles.details}>
            <Text variant="subtitle" color="textSecondary">
              {joinLabels([offer.isDemo && t('sample'), offer.merchant])}
            </Text>
            <Text variant="subtitle" color={validity.color}>
              {validity.label}
            </Text>
          </View>
        </VStack>
      </Touchable>
      <OfferStar offer={offer} variant="plain" />
    </HStack>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingEnd: 0,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
