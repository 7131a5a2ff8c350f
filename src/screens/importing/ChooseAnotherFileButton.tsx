import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { ImportFlow } from './useImportFlow';

export function ChooseAnotherFileButton({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  return (
    <Button icon="file-csv" label={t('importing.pick.chooseAnother')} onPress={flow.chooseFile} />
  );
}
