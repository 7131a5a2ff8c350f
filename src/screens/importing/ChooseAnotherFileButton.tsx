import { useTranslation } from 'react-i18next';

import type { ImportFlow } from './useImportFlow';
import { Button } from '../../components/Button';

export function ChooseAnotherFileButton({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  return (
    <Button icon="file-csv" label={t('importing.pick.chooseAnother')} onPress={flow.chooseFile} />
  );
}
