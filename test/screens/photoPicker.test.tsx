import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { handStorageTo } from '@/services/accountStorage';
import { pickPhotos, recoverPickedPhotos } from '@/services/photos/pick';
import { useSession } from '@/store/session';
import { MY_ID } from './support/samples';

const mockDeleteFile = jest.fn();
jest.mock('expo-image-picker', () => ({
  CameraType: {},
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///cache/encoded.jpg' });
  const image = { width: 900, height: 1200, saveAsync, release() {} };
  const context = { renderAsync: async () => image, resize: () => context, release() {} };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

beforeEach(async () => {
  jest.clearAllMocks();
  await handStorageTo(MY_ID);
  useSession.setState({ userId: MY_ID });
});

describe('after Android restarts the app while a chat’s picker is open', () => {
  beforeEach(async () => {
    await pickPhotos('chat/imani_julian', 'library');
    jest.mocked(getPendingResultAsync).mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  });

  test('that chat recovers the photo', async () => {
    expect(await recoverPickedPhotos('chat/imani_julian')).toEqual([
      { uri: 'file:///cache/encoded.jpg' },
    ]);
  });

  test.each(['profile', 'selfie', 'chat/imani_kofi'])('%s does not recover it', async (target) => {
    expect(await recoverPickedPhotos(target)).toEqual([]);
  });
});

describe('after encoding', () => {
  async function pickUri(uri) {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [{ uri }] });
    expect(await pickPhotos('profile', 'library')).toHaveLength(1);
  }

  test('the picker’s copy in the cache directory is deleted', async () => {
    await pickUri('file:///cache/ImagePicker/a.jpg');
    expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/ImagePicker/a.jpg');
  });

  test('a file outside the cache directory is kept', async () => {
    await pickUri('file:///DCIM/a.jpg');
    expect(mockDeleteFile).not.toHaveBeenCalled();
  });
});
