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
import { useLayout } from '../../theme';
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
  const { isCompact } = useLayout();
  const hasEmblem = useHasRoomForEmblem();
  const hasBenefits =
    !outcome ||
    (!isCompact && height - insets.top - insets.bottom >= BENEFITS_WITH_NOTICE_MIN_HEIGHT);
  const listing = useProducts();
  const [selectedId, setSelectedId] = useState<string>();
  const product = listing.products.find(({ id }) => id === selectedId) ?? listing.products[0];

  const restoreLabel = storeAction === 'restore' ? t('paywall.restoring') : t('paywall.restore');
  const notice = <PaywallNotice status={listing.status} />;
  const header = (
    <ScreenHeader onClose={onClose}>
      <Button
        variant="link"
        label={isCompact ? t('paywall.restore') : restoreLabel}
        accessibilityLabel={restoreLabel}
        isLoading={storeAction === 'restore'}
        isDisabled={storeAction === 'buy' || listing.status === 'offline'}
        onPress={() => void restorePurchases()}
      />
    </ScreenHeader>
  );
  const actions = (
    <>
      {!isCompact && notice}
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

  // With large text the notice is at the top, and the key scrolls back to it after an outcome.
  return (
    <PaywallLayout key={isCompact ? outcome : undefined} header={header} actions={actions}>
      <CenteredHeading
        emblem={hasEmblem && <IconCircle icon="crown" size={72} />}
        title={t('paywall.title')}
        message={reason ? t(`paywall.reason.${reason}`) : t('paywall.subtitle')}
      />
      {isCompact && notice}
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
