import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet, View } from 'react-native';
import { PostFields } from '@/components/lounge/PostFields';
import { TopicChips } from '@/components/lounge/TopicChips';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { refuse } from '@/domain/errors';
import { useDraft } from '@/hooks/lounge/useDraft';
import { useSignature } from '@/hooks/lounge/useSignature';
import { useTopic } from '@/hooks/lounge/useTopic';
import { t } from '@/i18n';
import { call } from '@/services/api';

const askForTopic = () =>
  refuse('invalidInput', { field: 'topic', reason: t('lounge.form.noTopic') });

export function NewThread() {
  const signature = useSignature();
  const incognito = signature !== 'named';
  const draft = useDraft('thread', {
    start: { topic: useTopic() },
    send: (thread) => call('lounge.start', { ...thread, topic: thread.topic ?? askForTopic() }),
    onSent: ({ id }) => router.replace(`/lounge/${id}`),
  });
  const discard = draft.isKept && (
    <TextButton label={t('lounge.form.discard')} onPress={draft.discard} />
  );

  return (
    <Screen
      scroll
      header={<Header title={t('lounge.form.newThread')} back="/lounge" actions={discard} />}
      footer={
        <>
          <FieldError message={draft.errorOf()} />
          <Button label={t('lounge.form.post')} loading={draft.isPending} onPress={draft.submit} />
        </>
      }
    >
      <Banner
        icon={incognito ? VenetianMask : Users}
        tone={incognito ? 'gold' : 'neutral'}
        message={t(`lounge.form.${signature}`)}
      />
      <View>
        <Text aria-hidden variant="captionStrong">
          {t('lounge.topic')}
        </Text>
        <View role="radiogroup" aria-label={t('lounge.topic')} style={styles.topics}>
          <TopicChips value={draft.topic} onChange={(topic) => draft.change({ topic })} />
        </View>
      </View>
      <FieldError message={draft.errorOf('topic')} />
      <PostFields draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginBottom: -space.sm },
});
