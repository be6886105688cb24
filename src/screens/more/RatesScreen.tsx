import { CURRENCIES, type Currency } from '@duemap/contracts';
import Banknote from 'lucide-react-native/icons/banknote';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Euro from 'lucide-react-native/icons/euro';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import TurkishLira from 'lucide-react-native/icons/turkish-lira';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import type { RateQuote } from '@/domain/exchangeRates';
import { useFormat, useRates } from '@/hooks/useStores';
import { RateSheet, RATE_FRACTION_DIGITS } from './RateSheet';

const CURRENCY_APPEARANCES = {
  USD: { icon: DollarSign, iconColor: 'lime' },
  EUR: { icon: Euro, iconColor: 'info' },
  GBP: { icon: PoundSterling, iconColor: 'purple' },
  TRY: { icon: TurkishLira, iconColor: 'pink' },
  AED: { icon: Banknote, iconColor: 'yellow' },
} as const;

export function RatesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const { homeCurrency, quotes } = useRates();
  const [editedCurrency, setEditedCurrency] = useState<Currency | null>(null);

  function describeQuote(currency: Currency, { rate, source, date }: RateQuote): string {
    const equation = t('rates.equation', {
      currency,
      rate: format.number(rate, RATE_FRACTION_DIGITS),
      homeCurrency,
    });
    return `${equation}\n${t(`rates.${source}`, { date: format.monthDay(date) })}`;
  }

  function renderRate(currency: Currency): ReactElement {
    const quote = quotes[currency];
    return (
      <Row
        key={currency}
        {...CURRENCY_APPEARANCES[currency]}
        title={t(`common:currencies.${currency}`)}
        subtitle={quote ? describeQuote(currency, quote) : t('rates.missing')}
        subtitleColor={quote ? 'textSecondary' : 'warning'}
        showsChevron
        onPress={() => setEditedCurrency(currency)}
      />
    );
  }

  return (
    <StackScreen title={t('rates.title')}>
      <RowGroup>
        {CURRENCIES.filter((currency) => currency !== homeCurrency).map(renderRate)}
      </RowGroup>
      <Footnote>{t('rates.note')}</Footnote>
      {editedCurrency && (
        <RateSheet currency={editedCurrency} onClose={() => setEditedCurrency(null)} />
      )}
    </StackScreen>
  );
}
