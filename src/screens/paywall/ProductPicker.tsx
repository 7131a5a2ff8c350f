import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { calculateSavingsPercent, type Product } from '../../domain/products';
import { spacing } from '../../theme';
import { ProductOption } from './ProductOption';
import type { ProductListing } from './useProducts';

const OPTION_HEIGHTS = [58, 58];

interface ProductPickerProps {
  listing: ProductListing;
  selectedProduct: Product | undefined;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function ProductPicker({
  listing,
  selectedProduct,
  isDisabled,
  onSelect,
}: ProductPickerProps) {
  const { t } = useTranslation();
  const { status, products } = listing;
  if (status === 'loading') return <Skeleton heights={OPTION_HEIGHTS} />;
  if (status !== 'loaded') return null;
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.options}>
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          savingsPercent={calculateSavingsPercent(product, products)}
          isSelected={product === selectedProduct}
          isDisabled={isDisabled}
          onSelect={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
