import { ScrollView, StyleSheet, View } from 'react-native';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { TypingBubble } from '@/components/chat/TypingBubble';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Card as MemberCard } from '@/domain/member/card';
import type { PromptAnswer } from '@/domain/profile/profile';
import { t } from '@/i18n';
import { changeDraft, useChatDraft } from '@/store/chatDrafts';

interface StartersProps {
  matchId: string;
  card: MemberCard | null | undefined;
  typing: boolean;
  onChoose: () => void;
}

const starterFor = ({ q }: PromptAnswer) => t(`chat.starters.${q}`);

/** An empty chat. A starter goes into the composer, to be made one's own before it is sent. */
export function Starters({ matchId, card, typing, onChoose }: StartersProps) {
  const draft = useChatDraft(matchId);
  if (!card) return null;
  const { firstName: name, photos, prompts } = card;

  function choose(quote: PromptAnswer) {
    const isOwnWords = draft.text.trim() && !prompts.map(starterFor).includes(draft.text);
    changeDraft(matchId, { quote, text: isOwnWords ? draft.text : starterFor(quote) });
    onChoose();
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.welcome}>
          <Arch width={92} height={114} style={styles.arch}>
            {photos[0] && <Photo photo={photos[0]} />}
          </Arch>
          <Text role="heading" variant="heading" align="center">
            {t('chat.empty.title', { name })}
          </Text>
          <Text tone="muted" align="center">
            {t('chat.empty.message')}
          </Text>
        </View>
        {prompts.map((prompt) => (
          <Card
            key={prompt.q}
            highlighted={draft.quote?.q === prompt.q}
            onPress={() => choose(prompt)}
          >
            <QuotedPrompt quote={prompt} numberOfLines={3} />
            <Text variant="captionStrong" tone="accent">
              {starterFor(prompt)}
            </Text>
          </Card>
        ))}
      </ScrollView>
      {typing && <TypingBubble name={name} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  welcome: { gap: space.xs, marginBottom: space.md },
  arch: { alignSelf: 'center', marginBottom: space.sm },
});
