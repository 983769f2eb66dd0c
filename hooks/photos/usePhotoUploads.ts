import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '@/domain/errors';
import { PROFILE_LIMITS } from '@/domain/profile/profile';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import type { LocalPhoto } from '@/services/photos/localPhoto';
import { mediaStore } from '@/services/providers/media';

/** A photo picked on this screen. It has a key once it is stored. */
export interface Upload {
  uri: string;
  progress: number;
  failed: boolean;
  key?: string;
}

/** Uploads picked photos, and adds each one's key to `keys` as it arrives. */
export function usePhotoUploads(keys: string[], onKeys: (keys: string[]) => void) {
  const [uploads, setUploads] = useState<Upload[]>([]);
  const pending = uploads.filter(({ key }) => !key);
  // The list can be reordered while an upload is under way.
  const latest = useRef({ keys, onKeys });
  useEffect(() => {
    latest.current = { keys, onKeys };
  });

  async function send(uri: string) {
    const update = (changes: Partial<Upload>) =>
      setUploads((all) => all.map((item) => (item.uri === uri ? { ...item, ...changes } : item)));
    update({ failed: false, progress: 0 });
    try {
      const key = await mediaStore().upload({ uri, purpose: 'profile' }, (progress) =>
        update({ progress }),
      );
      update({ key });
      latest.current.keys = [...latest.current.keys, key];
      latest.current.onKeys(latest.current.keys);
    } catch (error) {
      update({ failed: true });
      if (isRefusal(error, 'notConfigured', 'tooFast')) showError(error);
    }
  }

  const hasFailed = pending.some(({ failed }) => failed);
  return {
    pending,
    room: PROFILE_LIMITS.photosMax - keys.length - pending.length,
    /** Why the photos are not ready to be saved, if they are not. */
    unfinished:
      pending.length > 0 ? t(hasFailed ? 'photos.someNotUploaded' : 'photos.stillUploading') : null,
    localUriOf: (key: string) => uploads.find((item) => item.key === key)?.uri,
    async add(photos: LocalPhoto[]) {
      setUploads((all) => [
        ...all,
        ...photos.map(({ uri }) => ({ uri, progress: 0, failed: false })),
      ]);
      // In turn, so that they keep the order they were picked in.
      for (const { uri } of photos) await send(uri);
    },
    retry: send,
    drop(uri: string) {
      setUploads((all) => all.filter((item) => item.uri !== uri));
      onKeys(keys);
    },
  };
}
