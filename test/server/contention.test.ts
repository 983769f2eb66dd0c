import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { dispatch } from '@/functions/router';
import { community } from '../support/community';

async function callWithTransactionError(code, message) {
  const { server, members } = await community(1);
  const error = Object.assign(new Error(message), { code });
  vi.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(error);
  return dispatch(server, members[0].id, 'pause.set', { on: true });
}

test.each([
  ['Transaction lock timeout.', GrpcStatus.ABORTED],
  ['Transaction is invalid or closed.', GrpcStatus.INVALID_ARGUMENT],
  ['The referenced transaction has expired or is no longer valid.', GrpcStatus.INVALID_ARGUMENT],
])('"%s" is refused as `busy`', async (message, code) => {
  await expect(callWithTransactionError(code, message)).rejects.toMatchObject({ code: 'busy' });
});

test('any other INVALID_ARGUMENT error is rethrown', async () => {
  const result = callWithTransactionError(GrpcStatus.INVALID_ARGUMENT, 'Document is too large.');
  await expect(result).rejects.toMatchObject({ code: GrpcStatus.INVALID_ARGUMENT });
});
