import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { MatchPortraits } from '@/components/discover/MatchPortraits';
import { AppFrame } from '@/components/ui/AppFrame';
import { Button } from '@/components/ui/Button';
import { Layer } from '@/components/ui/Layer';
import { PromptCard } from '@/components/ui/PromptCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { useEased } from '@/hooks/ui/useEased';
import { useOverlayId } from '@/hooks/ui/useOverlays';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';
import {
  endCelebrations,
  nextCelebration,
  useCelebrations,
  type NewMatch,
} from '@/store/celebration';

/** Lies over the member's app whenever `celebrateMatch` is called. */
export function MatchCelebration() {
  const match = useCelebrations(({ waiting }) => waiting[0]);
  return match ? <Celebration key={match.matchId} {...match} /> : null;
}

function Celebration({ card, matchId }: NewMatch) {
  const mine = useMyCard();
  const opacity = useEased(1, { from: 0 });
  const name = card.firstName;
  const [prompt] = card.prompts;
  useOverlayId(true);
  useEffect(() => haptics.success(), []);

  const sayHello = () => {
    endCelebrations();
    router.navigate(`/chat/${matchId}`);
  };
  const footer = (
    <>
      <Button icon={MessageCircle} label={t('discover.match.sayHello')} onPress={sayHello} />
      <Button variant="ghost" label={t('discover.match.keepBrowsing')} onPress={nextCelebration} />
    </>
  );

  return (
    <Layer label={t('member.matchPush.title')} onClose={nextCelebration}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <AppFrame>
          <Screen plum scroll footer={footer} contentStyle={styles.content}>
            <MatchPortraits mine={mine?.photos[0]} theirs={card.photos[0]} />
            <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1.3}>
              {t('member.matchPush.title')}
            </Text>
            <Text tone="muted" align="center">
              {t('member.matchPush.body', { name })}
            </Text>
            {prompt && (
              <PromptCard
                question={`${name} · ${t(`member.prompts.${prompt.q}`)}`}
                answer={prompt.a}
                style={styles.prompt}
              />
            )}
          </Screen>
        </AppFrame>
      </Animated.View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.md },
  prompt: { marginTop: space.md },
});
