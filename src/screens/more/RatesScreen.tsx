import { CURRENCIES, type Currency } from '@duemap/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat, useRates } from '@/hooks/useStores';
import { RateSheet, RATE_FRACTION_DIGITS } from './RateSheet';

export function RatesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const { homeCurrency, quotes } = useRates();
  const [editedCurrency, setEditedCurrency] = useState<Currency | null>(null);

  function renderRate(currency: Currency): ReactElement {
    const quote = quotes[currency];
    return (
      <Row
        key={currency}
        title={t(`common:currencies.${currency}`)}
        subtitle={
          quote
            ? t(`rates.${quote.source}`, { date: format.monthDay(quote.date) })
            : t('rates.missing')
        }
        subtitleColor={quote ? 'textSecondary' : 'warning'}
        trailing={
          quote && (
            <Text weight="medium">
              {format.number(quote.rate, RATE_FRACTION_DIGITS)} {homeCurrency}
            </Text>
          )
        }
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
