import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { CenteredHeading } from '../../components/CenteredHeading';
import { IconCircle } from '../../components/IconCircle';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHasRoomForEmblem } from '../../components/useHasRoomForEmblem';
import type { ProReason } from '../../domain/entitlement';
import { usePurchases } from '../../hooks/usePurchases';
import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';
import { ProductPicker } from './ProductPicker';
import { PurchaseTerms } from './PurchaseTerms';
import { useProducts } from './useProducts';

/** In a shorter safe area an outcome's notice would cover a product, so it replaces the benefits. */
const BENEFITS_WITH_NOTICE_MIN_HEIGHT = 760;

interface OfferViewProps {
  reason: ProReason | undefined;
  onClose: () => void;
}

export function OfferView({ reason, onClose }: OfferViewProps) {
  const { t } = useTranslation();
  const { storeAction, outcome, buyProduct, restorePurchases } = usePurchases((state) => state);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasEmblem = useHasRoomForEmblem();
  const hasBenefits =
    !outcome || height - insets.top - insets.bottom >= BENEFITS_WITH_NOTICE_MIN_HEIGHT;
  const listing = useProducts();
  const [selectedId, setSelectedId] = useState<string>();
  const product = listing.products.find(({ id }) => id === selectedId) ?? listing.products[0];

  const header = (
    <ScreenHeader onClose={onClose}>
      <Button
        variant="link"
        label={storeAction === 'restore' ? t('paywall.restoring') : t('paywall.restore')}
        isLoading={storeAction === 'restore'}
        isDisabled={storeAction === 'buy' || listing.status === 'offline'}
        onPress={() => void restorePurchases()}
      />
    </ScreenHeader>
  );
  const actions = (
    <>
      <PaywallNotice status={listing.status} />
      {listing.status === 'unavailable' ? (
        <Button label={t('common.retry')} onPress={listing.reload} />
      ) : (
        <Button
          label={product ? t(`paywall.buy.${product.period}`) : t('paywall.upgrade')}
          isLoading={storeAction === 'buy'}
          isDisabled={!product || storeAction === 'restore'}
          onPress={() => product && void buyProduct(product.id)}
        />
      )}
      <PurchaseTerms product={product} />
    </>
  );

  return (
    <PaywallLayout header={header} actions={actions}>
      <CenteredHeading
        emblem={hasEmblem && <IconCircle icon="crown" size={72} />}
        title={t('paywall.title')}
        message={reason ? t(`paywall.reason.${reason}`) : t('paywall.subtitle')}
      />
      {hasBenefits && <BenefitList />}
      <ProductPicker
        listing={listing}
        selectedProduct={product}
        isDisabled={storeAction !== undefined}
        onSelect={setSelectedId}
      />
    </PaywallLayout>
  );
}
