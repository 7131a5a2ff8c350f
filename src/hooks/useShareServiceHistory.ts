import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renderServiceHistory } from '../documents/serviceHistory/renderServiceHistory';
import type { Locale, VehicleHistory } from '../domain/records';
import { createFormatters } from '../i18n/formatters';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useToday } from './useToday';

export function useShareServiceHistory(history: VehicleHistory) {
  const { i18n } = useTranslation();
  const { sharing, deviceLocale } = useServices();
  const { currency } = useSettings();
  const today = useToday();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function sharePdf(locale: Locale, includesCosts: boolean) {
    setStatus('sharing');
    const t = i18n.getFixedT(locale);
    const { decimalSeparator } = deviceLocale;
    const format = createFormatters({ t, locale, currency, decimalSeparator, today });
    try {
      await sharing.sharePdf({
        fileName: `${t('serviceHistory.title')} - ${history.vehicle.nickname}.pdf`,
        html: renderServiceHistory({ history, today, includesCosts, locale, t, format }),
      });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, sharePdf };
}
