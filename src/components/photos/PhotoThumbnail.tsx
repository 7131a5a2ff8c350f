import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DraftPhoto } from '../../hooks/usePhotoDraft';
import { usePhotoUri } from '../../hooks/usePhotos';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const THUMBNAIL_SIZE = 104;

interface PhotoThumbnailProps {
  photo: DraftPhoto;
  /** From 1, for the names of the controls. */
  position: number;
  onRemove?: () => void;
}

export function PhotoThumbnail({ photo, position, onRemove }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const storedUri = usePhotoUri(photo.id);
  const uri = photo.pickedUri ?? storedUri;
  return (
    <View>
      {uri ? (
        <Touchable
          aria-label={t('photos.view', { position })}
          onPress={() => navigation.navigate('PhotoViewer', { uri })}
          style={styles.tile}
        >
          <Image source={{ uri }} alt="" aria-hidden style={StyleSheet.absoluteFill} />
        </Touchable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('photos.notDownloaded', { position })}
          style={styles.tile}
        >
          <Icon name="cloud-arrow-down" size={22} color="textSecondary" />
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
            {t('photos.awaitingDownload')}
          </Text>
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={t('photos.remove', { position })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeMark}>
            <Icon name="xmark" size={12} color="onHero" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  removeTarget: { position: 'absolute', top: 0, end: 0, alignItems: 'flex-end' },
  removeMark: {
    width: 26,
    height: 26,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
