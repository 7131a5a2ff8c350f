import { File, Paths } from 'expo-file-system';

import { expoTemporaryFiles } from '../../temporaryFiles/expoTemporaryFiles';
import { expoPhotoPicker } from '../expoPhotoPicker';

const getPickerCopy = () => new File(Paths.cache, 'original.heic');

const mockResize = jest.fn();
const mockSave = jest.fn();
const mockRequestPermission = jest.fn();
const mockLaunchCamera = jest.fn();
const mockLaunchLibrary = jest.fn();

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ resize: mockResize, renderAsync: async () => ({ saveAsync: mockSave }) }),
  },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: (): unknown => mockRequestPermission(),
  launchCameraAsync: (): unknown => mockLaunchCamera(),
  launchImageLibraryAsync: (): unknown => mockLaunchLibrary(),
}));

function selectLibraryPhoto(width: number, height: number) {
  getPickerCopy().write('original');
  mockLaunchLibrary.mockResolvedValue({
    assets: [{ uri: getPickerCopy().uri, width, height }],
  });
}

afterEach(() => expoTemporaryFiles.removeAll());

beforeEach(() => {
  jest.resetAllMocks();
  mockSave.mockImplementation(async () => {
    const file = new File(Paths.cache, 'encoded.jpg');
    file.write('encoded');
    return { uri: file.uri };
  });
});

it('encodes even a small photo again, which drops its metadata', async () => {
  selectLibraryPhoto(800, 600);

  const result = await expoPhotoPicker.pickPhoto('library');

  expect(result).toEqual({
    status: 'picked',
    uri: new File(Paths.cache, 'temporary/picked/encoded.jpg').uri,
  });
  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
});

it("deletes the picker's copy, which holds the metadata", async () => {
  selectLibraryPhoto(800, 600);

  await expoPhotoPicker.pickPhoto('library');

  expect(getPickerCopy().exists).toBe(false);
});

it("deletes the picker's copy when encoding fails", async () => {
  selectLibraryPhoto(800, 600);
  mockSave.mockRejectedValue(new Error('disk full'));

  await expect(expoPhotoPicker.pickPhoto('library')).rejects.toThrow('disk full');

  expect(getPickerCopy().exists).toBe(false);
});

it.each([
  [4032, 3024, [[{ width: 2000 }]]],
  [3024, 4032, [[{ height: 2000 }]]],
  [800, 600, []],
])('limits the longer edge of %i by %i pixels', async (width, height, expected) => {
  selectLibraryPhoto(width, height);

  await expoPhotoPicker.pickPhoto('library');

  expect(mockResize.mock.calls).toEqual(expected);
});

it('reports a denied camera permission', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

it('reports a cancelled camera', async () => {
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockLaunchCamera.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});
