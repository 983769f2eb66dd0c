import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeButtons } from '@/components/discover/SwipeButtons';
import { ProfileDetails } from '@/components/member/ProfileDetails';
import { RequestAnswers } from '@/components/requests/RequestAnswers';
import { RequestComposer } from '@/components/requests/RequestComposer';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { pairId, type SwipeAction } from '@/domain/pair/pair';
import type { PromptAnswer } from '@/domain/profile/profile';
import { useSwipe } from '@/hooks/discover/useSwipe';
import type { Recipient } from '@/hooks/requests/useRequestForm';
import { useRequestFrom } from '@/hooks/requests/useRequests';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { t } from '@/i18n';
import type { KnownCard } from '@/services/memberCards';
import { latestAction, useSwipes } from '@/store/swipes';

interface MemberProfileProps {
  card: KnownCard;
  inDeck: boolean;
  /** Opened from Second Chance, where a like is all that is on offer. */
  passed: boolean;
}

/** The whole profile as a screen, with whatever the viewer may do about its member. */
export function MemberProfile({ card, inDeck, passed }: MemberProfileProps) {
  const me = useMe();
  const goBack = useGoBack('/discover');
  const swipe = useSwipe({ inDeck });
  const answer = useSwipes((swipes) => latestAction(swipes, card.id));
  const [writingTo, setWritingTo] = useState<Recipient | null>(null);
  const request = useRequestFrom(card.id);
  const isOpen = card.approachable && !answer && !request;

  const choose = (action: SwipeAction) => async () => {
    if (await swipe(card, action)) goBack();
  };
  const [like, pass] = [choose('like'), choose('pass')];
  useHotkeys({ Escape: goBack, ...(isOpen && { ArrowLeft: pass, ArrowRight: like }) });

  function footer() {
    if (card.matched) {
      const openChat = () => router.dismissTo(`/chat/${pairId(me.id, card.id)}`);
      return <Button icon={MessageCircle} label={t('member.openChat')} onPress={openChat} />;
    }
    if (request) return <RequestAnswers sender={card} size="regular" onDeclined={goBack} />;
    if (isOpen)
      return <SwipeButtons pass={pass} like={like} write={() => setWritingTo({ card })} />;
    return passed && answer !== 'like' && <SwipeButtons like={like} />;
  }

  const replyTo = ({ q }: PromptAnswer) => (
    <View style={styles.reply}>
      <Chip
        icon={Star}
        tone="accent"
        label={t('discover.reply')}
        aria-label={t('discover.replyTo', { prompt: t(`member.prompts.${q}`) })}
        onPress={() => setWritingTo({ card, prompt: q })}
      />
    </View>
  );

  const header = (
    <Header
      back="/discover"
      title={t('member.nameAndAge', { name: card.firstName, age: card.age })}
      actions={card.id !== me.id && <SafetyMenu member={card} onBlocked={goBack} />}
    />
  );
  return (
    <Screen scroll header={header} footer={footer()}>
      <ProfileDetails card={card} promptAction={isOpen ? replyTo : undefined} />
      <RequestComposer to={writingTo} onClose={() => setWritingTo(null)} onSent={goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reply: { alignItems: 'flex-end', marginBottom: -space.sm },
});
