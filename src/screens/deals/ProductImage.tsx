import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { IconTile } from '@/components/ui/Icon';
import type { Product } from '@/domain/deals/product';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORY_APPEARANCES } from './dealAppearance';

/** The product's image, or its category's tile when there is none or it fails to load. */
export function ProductImage({ product, size }: { product: Product; size: number }): ReactElement {
  const { imageUrl, category } = product;
  const backgroundColor = useTheme().colors.surfaceRaised;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (imageUrl === null || imageUrl === failedUrl) {
    return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
  }
  return (
    <Image
      source={imageUrl}
      recyclingKey={imageUrl}
      alt=""
      onError={() => setFailedUrl(imageUrl)}
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    />
  );
}
