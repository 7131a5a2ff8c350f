export const photos = {
  vehiclePhoto: 'Photo',
  receiptPhotos: 'Receipt photos',
  add: 'Add photo',
  proBadge: 'Pro',
  camera: 'Take a photo',
  library: 'Choose from library',
  view: 'View photo {{position}}',
  remove: 'Remove photo {{position}}',
  attached: 'Has a photo',
  viewerTitle: 'Photo',
  notDownloaded: 'Photo {{position}} is not on this device yet',
  awaitingDownload: 'Not on this device yet',
  openSettings: 'Open settings',
  errors: {
    permissionDenied: 'Sijil has no access to the camera.',
    failed: 'That photo could not be read. Try another one.',
    quotaExceeded:
      'Your photo storage is full, so a photo is only on this device. Remove older photos to make room.',
    refused:
      'A photo could not be uploaded and is only on this device. Remove it and add it again.',
  },
};
