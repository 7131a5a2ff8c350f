import { type PropsWithChildren, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../i18n/formatters';
import { createRequiredContext } from './createRequiredContext';
import { useLocale } from './useLanguage';
import { useServices } from './useServices';
import { useToday } from './useToday';

const [FormatContext, useFormat] = createRequiredContext<Formatters>('FormatContext');

export { useFormat };

export function FormatProvider({ currency, children }: PropsWithChildren<{ currency: string }>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const { decimalSeparator } = useServices().deviceLocale;
  const formatters = useMemo(
    () => createFormatters({ t, locale, currency, decimalSeparator, today }),
    [t, locale, currency, decimalSeparator, today],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}
