import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPro, useRequirePro } from '../../hooks/useEntitlement';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import { usePhotos } from '../../hooks/usePhotos';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/photos/photos';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Badge } from '../Badge';
import { FieldFrame } from '../form/FieldFrame';
import { FormContext } from '../form/formContext';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { Sheet } from '../overlay/Sheet';
import { SettingsRow } from '../SettingsRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

export function PhotoField({ draft }: { draft: PhotoDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoPicker, links } = useServices();
  const requirePro = useRequirePro();
  const { isReadOnly } = use(FormContext);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [pickError, setPickError] = useState<'permissionDenied' | 'failed'>();
  const refusal = usePhotos(({ refusals }) =>
    draft.photos.map(({ id }) => refusals.get(id)).find(Boolean),
  );

  async function pickPhoto(source: PhotoSource) {
    setIsSheetVisible(false);
    try {
      const result = await photoPicker.pickPhoto(source);
      setPickError(result.status === 'permissionDenied' ? result.status : undefined);
      if (result.status === 'picked') draft.addPhoto(result.uri);
    } catch {
      setPickError('failed');
    }
  }

  if (isReadOnly && draft.photos.length === 0) return null;
  const error = pickError ?? refusal;
  const settingsAction = {
    label: t('photos.openSettings'),
    onPress: () => void links.openAppSettings(),
  };
  return (
    <FieldFrame
      label={t(
        `photos.${draft.owner.ownerTable === 'vehicles' ? 'vehiclePhoto' : 'receiptPhotos'}`,
      )}
      error={error && t(`photos.errors.${error}`)}
      action={error === 'permissionDenied' ? settingsAction : undefined}
    >
      <View style={styles.tiles}>
        {draft.photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            position={index + 1}
            onRemove={isReadOnly ? undefined : () => draft.removePhoto(photo.id)}
          />
        ))}
        {!draft.isFull && !isReadOnly && (
          <AddPhotoTile onPress={() => requirePro('photos', () => setIsSheetVisible(true))} />
        )}
      </View>
      <Sheet
        isVisible={isSheetVisible}
        title={t('photos.add')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          <SettingsRow
            icon="camera"
            label={t('photos.camera')}
            onPress={() => void pickPhoto('camera')}
          />
          <SettingsRow
            icon="images"
            label={t('photos.library')}
            onPress={() => void pickPhoto('library')}
          />
        </ListGroup>
      </Sheet>
    </FieldFrame>
  );
}

function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPro = useIsPro();
  return (
    <Touchable aria-label={t('photos.add')} onPress={onPress} style={styles.addTile}>
      <Icon name="camera" size={20} color="accent" />
      <Text variant="label" color="accent">
        {t('photos.add')}
      </Text>
      {!isPro && (
        <View>
          <Badge label={t('photos.proBadge')} tone="accent" icon="crown" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addTile: {
    minWidth: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
