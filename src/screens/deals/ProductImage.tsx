import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { IconTile } from '@/components/ui/Icon';
import type { ProductDetails } from '@/domain/deals/product';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORY_APPEARANCES } from './dealAppearance';

interface ProductImageProps extends Pick<ProductDetails, 'imageUrl' | 'category'> {
  size: number;
}

/** The product's image, or its category's tile when there is none or it fails to load. */
export const ProductImage = memo(function ProductImage({
  imageUrl,
  category,
  size,
}: ProductImageProps) {
  const backgroundColor = useTheme().colors.surfaceRaised;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (imageUrl === null || imageUrl === failedUrl) {
    return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
  }
  return (
    <Image
      source={imageUrl}
      recyclingKey={imageUrl}
      aria-hidden
      onError={() => setFailedUrl(imageUrl)}
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    />
  );
});
