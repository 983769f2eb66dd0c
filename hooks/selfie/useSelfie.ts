import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '@/services/api';
import { haptics } from '@/services/haptics';
import { pickPhotos, recoverPickedPhotos } from '@/services/photos/pick';
import { mediaStore } from '@/services/providers/media';

/** Takes a selfie, and holds it on the device until it is sent. */
export function useSelfie() {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    void recoverPickedPhotos('selfie').then(([photo]) => photo && setUri(photo.uri));
  }, []);

  const sending = useMutation({
    async mutationFn(taken: string) {
      const key = await mediaStore().upload({ uri: taken, purpose: 'selfie' });
      await call('selfie.send', { key });
    },
    onSuccess: () => haptics.success(),
  });

  async function take() {
    const [photo] = await pickPhotos('selfie', 'selfie');
    if (!photo) return;
    setUri(photo.uri);
    sending.reset();
  }

  return { uri, take, sending };
}
