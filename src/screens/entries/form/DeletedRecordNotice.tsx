import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';

interface DeletedRecordNoticeProps {
  /** Undefined in a form that adds a record. */
  recordId: string | undefined;
  /** The vehicle's current records of the form's table. */
  records: readonly { id: string }[];
}

/** Says that another device deleted the record of the open form. Otherwise renders nothing. */
export function DeletedRecordNotice({ recordId, records }: DeletedRecordNoticeProps) {
  const { t } = useTranslation();
  // After the user's own deletion the form is already closing.
  const isFocused = useIsFocused();
  if (!isFocused || recordId === undefined || records.some(({ id }) => id === recordId))
    return null;

  return (
    <Banner
      isAlert
      tone="warning"
      icon="triangle-exclamation"
      title={t('entries.deletedElsewhere.title')}
      message={t('entries.deletedElsewhere.message')}
    />
  );
}
