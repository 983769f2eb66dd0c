import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { POST_LIMITS, type PostView } from '@/domain/lounge/post';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { useDraft } from '@/hooks/lounge/useDraft';
import { t } from '@/i18n';
import { call } from '@/services/api';

const COUNTER_FROM = 0.9 * POST_LIMITS.body;

interface ReplyComposerProps {
  thread: PostView;
  onSent: (id: string) => void;
}

export function ReplyComposer({ thread, onSent }: ReplyComposerProps) {
  const incognito = useIncognito().on;
  const draft = useDraft(`reply/${thread.id}`, {
    send: ({ id, body }) => call('lounge.reply', { id, threadId: thread.id, body }),
    onSent: ({ id }) => onSent(id),
  });
  const label = t(incognito ? 'lounge.form.namelessReply' : 'lounge.form.reply');

  return (
    <>
      {thread.locked && <Banner icon={Lock} tone="neutral" message={t('lounge.thread.locked')} />}
      {(!thread.locked || draft.body !== '') && (
        <View style={styles.row}>
          <TextField
            hideLabel
            multiline
            minLines={1}
            maxLines={5}
            label={label}
            placeholder={label}
            leading={incognito && <Icon icon={VenetianMask} tone="accent" />}
            limit={draft.body.length > COUNTER_FROM ? POST_LIMITS.body : undefined}
            value={draft.body}
            onChangeText={(body) => draft.change({ body })}
            error={draft.errorOf('body') ?? draft.errorOf()}
            style={styles.field}
          />
          <IconButton
            variant="filled"
            icon={ArrowUp}
            label={t('lounge.form.send')}
            disabled={draft.isPending || thread.locked}
            onPress={draft.submit}
            style={styles.send}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  field: { flex: 1 },
  send: { marginTop: space.xs },
});
