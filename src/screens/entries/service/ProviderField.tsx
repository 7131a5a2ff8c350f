import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import type { ServiceInput } from '../../../domain/entryForms';
import { listRecentValues } from '../../../domain/recentValues';
import type { ServiceEntry } from '../../../domain/records';
import { spacing } from '../../../theme';
import { SuggestionChips } from '../form/SuggestionChips';

export function ProviderField({ services }: { services: readonly ServiceEntry[] }) {
  const { t } = useTranslation();
  const form = useFormContext<ServiceInput>();
  const provider = useWatch({ control: form.control, name: 'provider' });
  const recentProviders = useMemo(
    () => listRecentValues(services, (service) => service.provider),
    [services],
  );

  return (
    <View style={styles.group}>
      <TextField
        form={form}
        name="provider"
        label={t('entries.fields.provider')}
        isOptional
        autoCapitalize="words"
      />
      <SuggestionChips
        suggestions={recentProviders}
        value={provider}
        onSelect={(name) => form.setValue('provider', name, { shouldDirty: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
