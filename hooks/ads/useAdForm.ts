import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { dateOf } from '@/components/console/wording';
import { adSchema, type AdForm } from '@/domain/ads/schema';
import { DAY } from '@/domain/time';
import { useChange } from '@/hooks/server/useChange';
import type { ItemOf } from '@/hooks/server/usePages';
import { serverNow } from '@/services/clock';
import { pickPhotos } from '@/services/photos/pick';
import { mediaStore } from '@/services/providers/media';
import { useAdDrafts } from '@/store/adDrafts';

export type ListedAd = ItemOf<'ads.list'>;
export type AdField = Exclude<keyof AdForm, 'id' | 'photoKey'>;

const USUAL_RUN = 30 * DAY;

function formOf(ad: ListedAd | undefined): AdForm {
  const {
    id = randomUUID(),
    sponsor = '',
    headline = '',
    body = '',
    url = '',
    photoKey = null,
  } = ad ?? {};
  const { startsOn = serverNow(), endsOn = serverNow() + USUAL_RUN } = ad ?? {};
  return {
    id,
    sponsor,
    headline,
    body,
    url,
    photoKey,
    startsOn: dateOf(startsOn),
    endsOn: dateOf(endsOn),
  };
}

/** Edits a sponsor card, or makes one when there is no `ad`. */
export function useAdForm(ad: ListedAd | undefined, onSaved: (id: string) => void) {
  const slot = ad?.id ?? 'new';
  const draft = useAdDrafts((drafts) => drafts[slot]);
  const form = draft ?? formOf(ad);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const issues = adSchema.safeParse(form).error?.issues ?? [];

  const change = (fields: Partial<AdForm>) =>
    useAdDrafts.setState((drafts) => ({ [slot]: { ...(drafts[slot] ?? form), ...fields } }));
  function reset() {
    useAdDrafts.setState({ [slot]: undefined });
    setShowsErrors(false);
  }

  const upload = useMutation({
    mutationFn: (uri: string) => mediaStore().upload({ uri, purpose: 'ad' }),
    onSuccess: (photoKey) => change({ photoKey }),
  });
  const save = useChange('ads.save', {
    onSuccess(_, { id }) {
      reset();
      onSaved(id);
    },
  });

  return {
    form,
    change,
    reset: draft && reset,
    errorIn: (field: AdField) =>
      showsErrors ? issues.find(({ path }) => path[0] === field)?.message : null,
    upload,
    isPicking,
    async pickPicture() {
      setIsPicking(true);
      const [picture] = await pickPhotos('ad', 'library');
      setIsPicking(false);
      if (picture) upload.mutate(picture.uri);
    },
    isBusy: save.isPending || upload.isPending,
    submit() {
      setShowsErrors(true);
      if (issues.length === 0) save.mutate(form);
    },
  };
}

export type AdEditor = ReturnType<typeof useAdForm>;
