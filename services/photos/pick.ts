import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { Refusal, refuse } from '@/domain/errors';
import { PHOTO_LIMITS } from '@/domain/photos';
import { t } from '@/i18n';
import { useSession } from '@/store/session';
import { accountStorage } from '../accountStorage';
import { reportError } from '../crashReports';
import { encodeJpeg } from './encode';
import type { LocalPhoto } from './localPhoto';

export type PhotoSource = 'library' | 'camera' | 'selfie';

/** What a picked photo is for. */
type PhotoTarget = 'profile' | 'selfie' | 'ad' | `chat/${string}`;

/** The storage key of the most recently opened picker's `PhotoTarget`. */
const PICKER_TARGET_KEY = 'pickerTarget';
const getStorage = () => accountStorage(useSession.getState().userId);

const MEGABYTE = 1024 * 1024;
const HEIC = /hei[cf]$/i;

/** Asks for access, and offers Settings if it is denied. */
export async function mayOpen(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'library'
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : ImagePicker.requestCameraPermissionsAsync());
  if (granted) return true;
  const wantsSettings = await confirm({
    title: t(`photos.denied.${source}.title`),
    message: t(`photos.denied.${source}.message`),
    confirmLabel: t('photos.openSettings'),
    cancelLabel: t('photos.notNow'),
  });
  if (wantsSettings) await openSettings();
  return false;
}

async function prepare({ uri, fileSize = 0, mimeType = '' }: ImagePicker.ImagePickerAsset) {
  if (fileSize > PHOTO_LIMITS.pickedBytes) {
    refuse('photoTooLarge', { megabytes: PHOTO_LIMITS.pickedBytes / MEGABYTE });
  }
  return encodeJpeg(uri).catch(() => refuse(HEIC.test(mimeType) ? 'heicUnreadable' : 'notAPhoto'));
}

function explain(error: unknown): [] {
  toast(error instanceof Refusal ? error.message : t('errors.notAPhoto'), { tone: 'danger' });
  return [];
}

async function prepareAll({ assets }: ImagePicker.ImagePickerResult, limit: number) {
  if (!assets) return [];
  if (assets.length > limit) toast(t('photos.roomFor', { count: limit }));
  const photos: LocalPhoto[] = [];
  // One at a time, since a decoded photo can take 200 MB.
  for (const asset of assets.slice(0, limit)) {
    await prepare(asset).then((photo) => photos.push(photo), explain);
  }
  return photos;
}

/**
 * Resolves to up to `limit` upright JPEGs with no EXIF. It tells the person itself about denied
 * access or a file that it cannot use, and never rejects.
 */
export async function pickPhotos(
  target: PhotoTarget,
  source: PhotoSource,
  limit = 1,
): Promise<LocalPhoto[]> {
  if (!(await mayOpen(source))) return [];
  getStorage().setItem(PICKER_TARGET_KEY, target).catch(reportError);
  const { front, back } = ImagePicker.CameraType;
  const picking =
    source !== 'library'
      ? ImagePicker.launchCameraAsync({ cameraType: source === 'selfie' ? front : back })
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        });
  return picking.then((result) => prepareAll(result, limit), explain);
}

/** Android may restart the app while the picker is open. Returns that result, if it was for `target`. */
export async function recoverPickedPhotos(target: PhotoTarget, limit = 1): Promise<LocalPhoto[]> {
  if ((await getStorage().getItem(PICKER_TARGET_KEY)) !== target) return [];
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? prepareAll(result, limit) : [];
}
