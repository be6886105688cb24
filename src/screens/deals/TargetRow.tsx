import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Row } from '@/components/ui/Row';
import type { Product } from '@/domain/deals/product';
import { isTargetMet } from '@/domain/deals/watch';
import type { MinorUnits } from '@/domain/money';
import { getTargetMetDate } from '@/domain/prices/priceTargets';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFormat, useToday } from '@/hooks/useStores';
import { TargetSheet } from './TargetSheet';

interface TargetRowProps {
  product: Product;
  targetPrice: MinorUnits | null;
}

export function TargetRow({ product, targetPrice }: TargetRowProps): ReactElement {
  const { price, currency, timeline } = product;
  const { t } = useTranslation('deals');
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const isMet = isTargetMet(product, targetPrice);
  const icon = isMet ? BellRing : Bell;
  // On a narrow screen, the target and its distance do not fit side by side.
  const isPriceInTitle = isNarrow && targetPrice !== null && !isMet;

  function describeTarget(): string {
    if (targetPrice === null) return t('target.hint');
    const metDate = getTargetMetDate(timeline, targetPrice);
    if (metDate === null) {
      return t('target.distance', { amount: format.amount(price - targetPrice, currency) });
    }
    return metDate === today
      ? t('target.reachedToday')
      : t('target.reachedOn', { date: format.monthDay(metDate) });
  }

  return (
    <>
      <Row
        icon={isNarrow ? undefined : icon}
        iconColor={isMet ? 'positive' : 'info'}
        title={
          isPriceInTitle
            ? t('target.label', { price: format.amount(targetPrice, currency) })
            : t('target.title')
        }
        subtitle={describeTarget()}
        trailing={
          targetPrice !== null &&
          !isPriceInTitle && <Amount amount={targetPrice} currency={currency} />
        }
        showsChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TargetSheet product={product} targetPrice={targetPrice} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
