import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

export function LegalNotice() {
  const { t } = useTranslation();
  const { config } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('auth.create.agreement')}
      </Text>
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('settings.terms')}
          onPress={() => openUrl(config.termsUrl)}
        />
        <Button
          variant="link"
          label={t('settings.privacy')}
          onPress={() => openUrl(config.privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
