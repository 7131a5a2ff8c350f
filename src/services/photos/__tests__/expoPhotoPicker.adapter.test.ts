import { expoPhotoPicker } from '../expoPhotoPicker';

const mockResize = jest.fn();
const mockSave = jest.fn();
const mockRequestPermission = jest.fn();
const mockLaunchCamera = jest.fn();
const mockLaunchLibrary = jest.fn();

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
  mockLaunchLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///original.heic', width, height }],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockSave.mockResolvedValue({ uri: 'file:///encoded.jpg' });
});

it('encodes even a small photo again, which drops its metadata', async () => {
  selectLibraryPhoto(800, 600);

  const result = await expoPhotoPicker.pickPhoto('library');

  expect(result).toEqual({ status: 'picked', uri: 'file:///encoded.jpg' });
  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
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
