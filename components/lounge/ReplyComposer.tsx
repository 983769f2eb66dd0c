import Lock from 'lucide-react-native/icons/lock';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { SendField } from '@/components/ui/SendField';
import { POST_LIMITS, type PostView } from '@/domain/lounge/post';
import { useDraft } from '@/hooks/lounge/useDraft';
import { useSignature } from '@/hooks/lounge/useSignature';
import { t } from '@/i18n';
import { call } from '@/services/api';

interface ReplyComposerProps {
  thread: PostView;
  onSent: (id: string) => void;
}

export function ReplyComposer({ thread, onSent }: ReplyComposerProps) {
  const incognito = useSignature() !== 'named';
  const draft = useDraft(`reply/${thread.id}`, {
    send: ({ id, body }) => call('lounge.reply', { id, threadId: thread.id, body }),
    onSent: ({ id }) => onSent(id),
  });
  const label = t(incognito ? 'lounge.form.namelessReply' : 'lounge.form.reply');

  return (
    <>
      {thread.locked && <Banner icon={Lock} tone="neutral" message={t('lounge.thread.locked')} />}
      {(!thread.locked || draft.body !== '') && (
        <SendField
          label={label}
          placeholder={label}
          leading={incognito && <Icon icon={VenetianMask} tone="accent" />}
          limit={POST_LIMITS.body}
          value={draft.body}
          onChangeText={(body) => draft.change({ body })}
          error={draft.errorOf('body') ?? draft.errorOf()}
          send={{
            label: t('lounge.form.send'),
            disabled: draft.isPending || thread.locked,
            onPress: draft.submit,
          }}
        />
      )}
    </>
  );
}
