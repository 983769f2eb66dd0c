import { randomUUID } from 'expo-crypto';
import type { Outgoing } from '@/domain/chat/outgoing';
import type { ChatDraft } from '@/store/chatDrafts';
import { addOutgoing, findOutgoing, removeOutgoing } from '@/store/outbox';
import { dropFile, keepFile, keptFileUri } from '../accountFiles';
import { serverNow } from '../clock';
import { reportError } from '../crashReports';
import type { LocalPhoto } from '../photos/localPhoto';

const fileOf = (id: string) => `${id}.jpg`;

export const outgoingPhotoUri = (id: string) => keptFileUri(fileOf(id));

/** A text is in the outbox before this returns, and a photo once the device has a copy of it. */
export async function enqueue(matchId: string, draft: ChatDraft, picked: LocalPhoto | null) {
  const id = randomUUID();
  if (picked) await keepFile(fileOf(id), picked.uri);
  const photo = picked && { key: null, aspect: picked.width / picked.height };
  addOutgoing({ id, matchId, ...draft, photo, queuedAt: serverNow(), seq: null, failure: null });
}

export function discardOutgoing(test: (item: Outgoing) => boolean): void {
  for (const { id, photo } of findOutgoing(test)) {
    removeOutgoing(id);
    if (photo) dropFile(fileOf(id)).catch(reportError);
  }
}
