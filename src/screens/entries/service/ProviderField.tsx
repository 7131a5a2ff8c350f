import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecentValues } from '../../../domain/recentValues';
import type { ServiceEntry } from '../../../domain/records';
import { SuggestedTextField } from '../form/SuggestedTextField';

export function ProviderField({ services }: { services: readonly ServiceEntry[] }) {
  const { t } = useTranslation();
  const recentProviders = useMemo(
    () => listRecentValues(services, (service) => service.provider),
    [services],
  );
  return (
    <SuggestedTextField
      name="provider"
      label={t('entries.fields.provider')}
      suggestions={recentProviders}
    />
  );
}
