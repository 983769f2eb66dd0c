import { settleIncognito } from '@/domain/incognito/lapse';
import type { Member } from '@/domain/member/listing';
import { t } from '@/i18n';
import type { Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { notify } from '../notifications/notify';

/** Keeps incognito in step with the plan, and tells a member when that ends it. */
export function followPlan(server: Server, writer: Writer, before: Member, after: Member): Member {
  const user = settleIncognito(before, after, server.now());
  if (after.user.incognito && !user.incognito && user.status === 'accepted' && !user.deletedAt) {
    notify(server, writer, {
      toId: user.id,
      kind: 'account',
      title: t('incognito.ended.title'),
      body: t(user.pausedBy ? 'pause.afterLapse' : 'incognito.ended.body'),
      path: '/settings',
    });
  }
  return { ...after, user };
}
