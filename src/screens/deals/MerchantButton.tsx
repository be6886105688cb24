import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { httpsUrlSchema } from '@/domain/deals/product';
import { useAction } from '@/hooks/useAction';

interface MerchantButtonProps extends Pick<ButtonProps, 'variant'> {
  merchant: string | null;
  url: string;
}

export function MerchantButton({ merchant, url, variant }: MerchantButtonProps): ReactElement {
  const { t } = useTranslation('deals');
  const { run } = useAction();
  return (
    <Button
      label={merchant === null ? t('product.openLink') : t('product.viewAt', { merchant })}
      icon={ExternalLink}
      variant={variant}
      // A restored backup can hold any text, so the scheme is checked again here.
      onPress={() => void run(() => Linking.openURL(httpsUrlSchema.parse(url)))}
    />
  );
}
