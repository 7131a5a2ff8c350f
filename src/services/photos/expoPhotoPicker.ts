import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { moveToTemporaryDirectory } from '../temporaryFiles/expoTemporaryFiles';
import type { PhotoPicker } from './photos';

/** Keeps a receipt legible at about half a megabyte. */
const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.75;

/** Encoding the pixels again turns HEIC into JPEG and drops all metadata, including location. */
async function encodeJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };

    try {
      const { uri } = await moveToTemporaryDirectory(await encodeJpeg(asset));
      return { status: 'picked', uri };
    } finally {
      // `asset.uri` is the picker's copy in the cache, which still holds the metadata.
      new File(asset.uri).delete();
    }
  },
};
