import { useState } from 'react';
import { NoteSheet } from '@/components/console/NoteSheet';
import { Byline } from '@/components/lounge/Byline';
import { authorName } from '@/components/lounge/wording';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { toast } from '@/components/ui/toast';
import type { ShownPost } from '@/domain/lounge/post';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

const REASONS = (['unkind', 'selling', 'private'] as const).map((reason) => ({
  label: t(`lounge.staff.reasons.${reason}.label`),
  text: t(`lounge.staff.reasons.${reason}.text`),
}));

export function OverseenPost({ post }: { post: ShownPost }) {
  const [asking, setAsking] = useState(false);
  const takeDown = useChange('lounge.takeDown', {
    refreshes: ['lounge.oversee'],
    onSuccess: () => toast(t('lounge.staff.done')),
    onError() {},
  });
  return (
    <Card role="article">
      <Byline post={post}>
        <TextButton
          tone="danger"
          label={t('lounge.staff.takeDown')}
          aria-label={t('lounge.staff.takeDownLabel', { name: authorName(post) })}
          onPress={() => setAsking(true)}
        />
      </Byline>
      <Text selectable>{post.body}</Text>
      <NoteSheet
        destructive
        visible={asking}
        onClose={() => setAsking(false)}
        draftId={`post/${post.id}`}
        title={t('lounge.staff.takeDownTitle')}
        message={t('lounge.staff.takeDownMessage')}
        readyMade={REASONS}
        confirmLabel={t('lounge.staff.takeDown')}
        onSend={(note) => takeDown.mutateAsync({ postId: post.id, note })}
      />
    </Card>
  );
}
