import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { getManagementUrl } from '../../domain/products';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteAccount = useSession((state) => state.deleteAccount);
  const { runRequest, isPending, failure, clearFailure } = useAccountRequest();

  function closeSheet() {
    if (isPending) return;
    clearFailure();
    setIsOpen(false);
  }

  return (
    <>
      <SettingsRow
        icon="user-xmark"
        label={t('settings.deleteAccount')}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('settings.deletion.title')} onClose={closeSheet}>
        <Text color="textSecondary">{t('settings.deletion.message')}</Text>
        <BillingWarning />
        {failure && <Banner tone="danger" isAlert message={failure.message} />}
        <Button
          variant="danger"
          icon="trash"
          label={t('settings.deletion.confirm')}
          isLoading={isPending}
          onPress={() => void runRequest(deleteAccount)}
        />
        <Button
          variant="secondary"
          label={t('settings.deletion.cancel')}
          isDisabled={isPending}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}

/** Shown on the free tier too, because the store can bill a subscription that the server lacks. */
function BillingWarning() {
  const { t } = useTranslation();
  const { applicationId } = useServices().config;
  const openUrl = useOpenUrl();
  const entitlement = useEntitlement((state) => state.entitlement);
  const actions = entitlement?.platform && [
    {
      label: t('settings.deletion.manageSubscription'),
      onPress: () => openUrl(getManagementUrl(entitlement, applicationId)),
    },
  ];

  return (
    <Banner
      tone="warning"
      icon="credit-card"
      message={t('settings.deletion.billingWarning')}
      actions={actions}
    />
  );
}
