import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import type { Offer } from '@/domain/deals/offer';
import type { Product } from '@/domain/deals/product';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { playSelectionHaptic } from '@/services/haptics';
import { setOfferSaved, updateWatch } from '@/stores/deals/watchActions';
import { requestNotificationPermission } from '@/stores/reminders/notificationPermission';
import { showToast } from '@/stores/toasts/toastStore';

type Variant = 'header' | 'plain';

interface StarButtonProps {
  title: string;
  isStarred: boolean;
  variant: Variant;
  setStarred: (isStarred: boolean) => Promise<unknown>;
}

function StarButton({ title, isStarred, variant, setStarred }: StarButtonProps): ReactElement {
  const { t } = useTranslation('deals');
  const stores = useStores();
  const { run } = useAction();

  async function toggleStar(): Promise<void> {
    playSelectionHaptic();
    await setStarred(!isStarred);
    if (isStarred) showToast(stores, { message: t('star.removed'), undo: () => setStarred(true) });
  }

  return (
    <IconButton
      icon={Star}
      label={t(isStarred ? 'star.remove' : 'star.add', { title })}
      variant={variant}
      color={isStarred ? 'accent' : 'textSecondary'}
      isFilled={isStarred}
      onPress={() => void run(toggleStar)}
    />
  );
}

export function ProductStar({
  product,
  variant,
}: {
  product: Product;
  variant: Variant;
}): ReactElement {
  const stores = useStores();
  const { watches } = stores.deals;
  const isStarred = useStore(
    watches,
    (state) => state.byProductId.get(product.id)?.isFavorite ?? false,
  );

  async function setFavorite(isFavorite: boolean): Promise<void> {
    const isFirstWatch = [...watches.getState().byProductId.values()].every(({ isDemo }) => isDemo);
    await updateWatch(stores, product, { isFavorite });
    // Asking at every star would nag a user who has postponed the permission.
    if (isFirstWatch && !product.isDemo) await requestNotificationPermission(stores, 'prices');
  }

  return (
    <StarButton
      title={product.title}
      isStarred={isStarred}
      variant={variant}
      setStarred={setFavorite}
    />
  );
}

export function OfferStar({ offer, variant }: { offer: Offer; variant: Variant }): ReactElement {
  const stores = useStores();
  return (
    <StarButton
      title={offer.title}
      isStarred={offer.isSaved}
      variant={variant}
      setStarred={(isSaved) => setOfferSaved(stores, offer, isSaved)}
    />
  );
}
