import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DetailPage } from '@/components/console/DetailPage';
import { NoteSheet } from '@/components/console/NoteSheet';
import { ProfileReview } from '@/components/console/ProfileReview';
import { dotted, factsOf, nameAndAge } from '@/components/console/wording';
import { MemberHistory } from '@/components/moderation/MemberHistory';
import { VerifiedBadge } from '@/components/selfie/VerifiedBadge';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { toast } from '@/components/ui/toast';
import { isClosed } from '@/domain/member/status';
import { useIsWide } from '@/hooks/console/useIsWide';
import type { MemberRecord } from '@/hooks/moderation/useMemberSearch';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

const REMOVAL_NOTES = (['harassment', 'dishonest', 'money'] as const).map((note) => ({
  label: t(`moderation.remove.notes.${note}.label`),
  text: t(`moderation.remove.notes.${note}.text`),
}));

export const titleOf = ({ content }: MemberRecord) =>
  content ? nameAndAge(content) : t('moderation.erased');

export function MemberDetail({ member }: { member: MemberRecord }) {
  const { id, status, phoneEnding: digits, content, photos } = member;
  const isRemovable = useMe().id !== id && status === 'accepted';
  const signIn = digits ? t('moderation.phoneEnding', { digits }) : t('moderation.withApple');
  return (
    <DetailPage
      title={titleOf(member)}
      subtitle={dotted(content && factsOf(content), signIn)}
      badge={
        <>
          {member.verified && <VerifiedBadge />}
          <Pill
            label={t(`moderation.statuses.${status}`)}
            tone={isClosed(status) ? 'danger' : 'accent'}
          />
        </>
      }
      footer={isRemovable && content && <Removal userId={id} name={content.firstName} />}
    >
      <MemberHistory userId={id} />
      {content && <ProfileReview content={content} photos={photos} />}
    </DetailPage>
  );
}

function Removal({ userId, name }: { userId: string; name: string }) {
  const wide = useIsWide();
  const [asking, setAsking] = useState(false);
  const remove = useChange('moderation.remove', {
    refreshes: ['moderation.search', 'moderation.history'],
    onSuccess: () => toast(t('moderation.remove.done', { name }), { tone: 'success' }),
    onError: () => undefined,
  });
  return (
    <>
      <Button
        variant="danger"
        icon={UserX}
        label={t('moderation.remove.action')}
        onPress={() => setAsking(true)}
        style={wide && styles.compact}
      />
      <NoteSheet
        destructive
        visible={asking}
        onClose={() => setAsking(false)}
        draftId={`${userId}/removed`}
        title={t('moderation.remove.title', { name })}
        message={t('moderation.remove.message')}
        confirmLabel={t('moderation.remove.confirm')}
        readyMade={REMOVAL_NOTES}
        onSend={(note) => remove.mutateAsync({ userId, note })}
      />
    </>
  );
}

const styles = StyleSheet.create({ compact: { alignSelf: 'flex-start' } });
