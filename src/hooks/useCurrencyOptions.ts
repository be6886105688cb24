import { CURRENCIES, type Currency } from '@duemap/contracts';
import { useTranslation } from 'react-i18next';

export function useCurrencyOptions(): { value: Currency; label: string; subtitle: string }[] {
  const { t } = useTranslation();
  return CURRENCIES.map((currency) => ({
    value: currency,
    label: currency,
    subtitle: t(`currencies.${currency}`),
  }));
}
