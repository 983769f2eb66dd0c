import type { UploadTarget } from '@/domain/photos';
import { MINUTE } from '@/domain/time';
import { call } from '@/services/api';
import { signedUrlFor } from '@/services/photoUrls';
import type { MediaStore } from '@/services/providers/interfaces';

// `fetch` reports no progress.
function put({ url, headers }: UploadTarget, photo: Blob, onProgress?: (share: number) => void) {
  return new Promise<void>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = MINUTE;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded / photo.size);
    request.onloadend = () =>
      request.status === 200
        ? resolve()
        : reject(new Error(request.responseText || 'The upload did not reach the hub.'));
    request.send(photo);
  });
}

export const provider: MediaStore = {
  async upload({ uri, purpose }, onProgress) {
    const [{ key, target }, file] = await Promise.all([
      call('media.startUpload', { purpose }),
      fetch(uri).then((response) => response.blob()),
    ]);
    // A phone sends the blob's own type as the Content-Type, and a local file may have none.
    await put(target, file.slice(0, file.size, 'image/jpeg'), onProgress);
    return key;
  },
  urlFor: (key) => signedUrlFor(key),
};
