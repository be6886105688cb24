import type { ReactElement } from 'react';
import { CreditUsage } from '@/components/debts/DebtProgress';
import { DebtTile, type DebtTileProps } from '@/components/debts/DebtTile';
import { getItemColor } from '@/constants/theme';
import type { CardTerms } from '@/domain/cards/card';
import type { MinorUnits } from '@/domain/money';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface CardFaceProps extends Pick<
  DebtTileProps,
  'badge' | 'isReadOnly' | 'caption' | 'onPress'
> {
  card: Pick<CardTerms, 'name' | 'last4' | 'currency' | 'creditLimit' | 'colorIndex'>;
  balance: MinorUnits;
}

/** The picture of a card, saved or still being typed. */
export function CardFace({ card, balance, ...tileProps }: CardFaceProps): ReactElement {
  const { name, last4, currency, creditLimit, colorIndex } = card;
  const isNarrow = useIsNarrow();
  return (
    <DebtTile
      {...tileProps}
      name={name}
      last4={isNarrow ? null : last4}
      tint={getItemColor(colorIndex)}
      balance={{ amount: balance, currency }}
    >
      <CreditUsage balance={balance} creditLimit={creditLimit} currency={currency} />
    </DebtTile>
  );
}
