import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { useToast } from '../../components/overlay/useToast';
import { SettingsRow } from '../../components/SettingsRow';
import type { Vehicle } from '../../domain/records';
import { toTimestamp } from '../../domain/timestamps';
import { useFormat } from '../../hooks/useFormat';
import { useSaveChanges } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTryWrite } from '../../hooks/useTryWrite';
import { playHaptic } from '../../utils/haptics';

/** Archives or unarchives at once, and leaves the form's unsaved changes as they are. */
export function ArchiveRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const saveChanges = useSaveChanges();
  const tryWrite = useTryWrite();
  const showToast = useToast();
  const isArchived = vehicle.archivedAt !== undefined;

  function toggleArchived() {
    const archivedAt = isArchived ? undefined : toTimestamp(clock.now());
    const record = { ...vehicle, archivedAt };
    if (!tryWrite(() => saveChanges([{ table: 'vehicles', record }]))) return;
    playHaptic('save');
    const nickname = format.isolateUserText(vehicle.nickname);
    showToast({ message: t(`vehicles.archive.${isArchived ? 'undone' : 'done'}`, { nickname }) });
  }

  return (
    <ListGroup>
      <SettingsRow
        icon={isArchived ? 'box-open' : 'box-archive'}
        label={t(isArchived ? 'vehicles.archive.undoAction' : 'vehicles.archive.action')}
        description={t(`vehicles.archive.${isArchived ? 'undoDescription' : 'description'}`)}
        trailing={false}
        onPress={toggleArchived}
      />
    </ListGroup>
  );
}
