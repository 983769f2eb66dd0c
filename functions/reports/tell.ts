import { listingOf } from '@/domain/member/listing';
import type { CommitteeNotice } from '@/domain/moderation/notice';
import { t } from '@/i18n';
import { defineJob } from '../jobs/queue';
import { readMember, saveMember } from '../members/save';
import { notify } from '../notifications/notify';

/** Gives a notice, with a push, to someone who is still a member. */
export const tellMember = defineJob<{ userId: string; notice: CommitteeNotice }>({
  kind: 'tellMember',
  run: (server, { userId, notice }) =>
    server.db.runTransaction(async (transaction) => {
      const member = await readMember(server, userId, transaction);
      if (!member || !listingOf(member)) return;
      if (member.user.notices.some(({ id }) => id === notice.id)) return;
      const user = { ...member.user, notices: [...member.user.notices, notice] };
      await saveMember(server, transaction, member, { ...member, user });
      notify(server, transaction, {
        toId: userId,
        kind: 'account',
        title: t('reports.push.title'),
        body: t('reports.push.body'),
        path: '/',
      });
    }),
});
