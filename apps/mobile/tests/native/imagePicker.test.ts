import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { imagePickerService } from '@/native/imagePickerService';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const resizeImage = jest.fn();

function setPickedImages(uris, size = { width: 800, height: 600 }) {
  const result = { canceled: false, assets: uris.map((uri) => ({ uri })) };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize: resizeImage,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
    }),
  }));
}

beforeEach(() => jest.resetAllMocks());

it('converts each picked image to JPEG, in order', async () => {
  setPickedImages(['a.heic', 'b.png']);

  expect(await imagePickerService.pickImages('library', 5)).toEqual({
    status: 'granted',
    uris: ['a.heic.jpeg', 'b.png.jpeg'],
  });
});

it.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 1536, []],
])(
  'limits the longer side of a %i × %i image to 2048 pixels',
  async (width, height, expectedCalls) => {
    setPickedImages(['a.heic'], { width, height });

    await imagePickerService.pickImages('library', 1);

    expect(resizeImage.mock.calls).toEqual(expectedCalls);
  },
);

it('drops the images beyond maxCount', async () => {
  setPickedImages(['a', 'b', 'c']);

  const { uris } = await imagePickerService.pickImages('library', 2);

  expect(uris).toEqual(['a.jpeg', 'b.jpeg']);
});

it('opens no picker when maxCount is 0', async () => {
  await imagePickerService.pickImages('library', 0);

  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

it('resolves to no images after a cancel', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePickerService.pickImages('library', 1)).toEqual({
    status: 'granted',
    uris: [],
  });
});

it.each([
  [true, { status: 'granted', uris: ['photo.jpeg'] }],
  [false, { status: 'denied' }],
])('uses the camera only with permission (granted: %s)', async (granted, expectedResult) => {
  setPickedImages(['photo']);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await imagePickerService.pickImages('camera', 1)).toEqual(expectedResult);
});
