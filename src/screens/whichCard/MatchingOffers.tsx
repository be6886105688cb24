import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { listSavedOffers, toSpendingCategory } from '@/domain/decisions/offerMatching';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOffers } from '@/hooks/useOffers';
import { useSetting } from '@/hooks/useStores';

export function MatchingOffers({ categoryId }: { categoryId: string | null }): ReactElement | null {
  const { t } = useTranslation('decisions');
  const navigation = useAppNavigation();
  const offers = listSavedOffers(useOffers(), toSpendingCategory(categoryId), useSetting('region'));
  if (offers.length === 0) return null;
  return (
    <RowGroup>
      {offers.map(({ id, title, merchant }) => (
        <Row
          key={id}
          icon={BadgePercent}
          iconColor="positive"
          title={title}
          subtitle={t('whichCard.savedOffer', { merchant })}
          showsChevron
          onPress={() => navigation.navigate('OfferDetail', { offerId: id })}
        />
      ))}
    </RowGroup>
  );
}
