import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Product } from '../../domain/products';
import { useFormat } from '../../hooks/useFormat';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

/** The renewal terms of `product`, and the links that both stores require beside a subscription. */
export function PurchaseTerms({ product }: { product: Product | undefined }) {
  const { t } = useTranslation();
  const { isolateUserText } = useFormat();
  const { config } = useServices();
  return (
    <View>
      <Text variant="small" color="textSecondary" isCentered>
        {product
          ? t(`paywall.renewal.${product.period}`, { price: isolateUserText(product.displayPrice) })
          : t('paywall.renewal.unknown')}
      </Text>
      <View style={styles.links}>
        <LegalLink label={t('paywall.terms')} url={config.termsUrl} />
        <LegalLink label={t('paywall.privacy')} url={config.privacyUrl} />
      </View>
    </View>
  );
}

function LegalLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
  link: { alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
