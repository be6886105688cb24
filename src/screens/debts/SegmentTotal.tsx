import type { ReactElement } from 'react';
import { MissingRateBanner } from '@/components/notices/MissingRateBanner';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Stat, StatRow } from '@/components/ui/Stat';
import type { HomeTotal } from '@/domain/exchangeRates';
import { useSetting } from '@/hooks/useStores';

interface LabeledTotal extends HomeTotal {
  label: string;
}

/** Two totals in the home currency, and the warning for the amounts that they leave out. */
export function SegmentTotal({ totals }: { totals: [LabeledTotal, LabeledTotal] }): ReactElement {
  const currency = useSetting('homeCurrency');
  return (
    <>
      <Card>
        <StatRow>
          {totals.map(({ label, total }, index) => (
            <Stat key={label} label={label} align={index === 0 ? 'flex-start' : 'flex-end'}>
              <Amount amount={total} currency={currency} variant="large" />
            </Stat>
          ))}
        </StatRow>
      </Card>
      <MissingRateBanner currencies={totals.flatMap((entry) => entry.missingCurrencies)} />
    </>
  );
}
