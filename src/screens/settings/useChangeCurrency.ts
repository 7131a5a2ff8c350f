import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/overlay/useConfirm';
import { hasEntries } from '../../domain/entries';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import { useSaveSettings } from './useSaveSettings';

/** The returned function reports whether the currency changed. It asks first when amounts exist. */
export function useChangeCurrency(): (currency: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const previous = useSettings().currency;
  const saveSettings = useSaveSettings();
  const hasAmounts = useRecords((state) => [...state.histories.values()].some(hasEntries));

  return async (currency) => {
    const isConfirmed =
      !hasAmounts ||
      (await confirm({
        title: t('settings.currency.confirmTitle', { currency }),
        message: t('settings.currency.confirmMessage', { currency, previous }),
        confirmLabel: t('settings.currency.confirm'),
      }));
    return isConfirmed && saveSettings({ currency });
  };
}
