import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { OwnPortrait } from '@/components/member/OwnPortrait';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { AppFrame } from '@/components/ui/AppFrame';
import { Button } from '@/components/ui/Button';
import { Layer } from '@/components/ui/Layer';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { motion, space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { usePause } from '@/hooks/pause/usePause';
import { useIntro } from '@/hooks/session/useIntro';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { useEased } from '@/hooks/ui/useEased';
import { useOverlayId } from '@/hooks/ui/useOverlays';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';

/** Greets a new member once, over whatever screen mounts it. */
export function AcceptanceWelcome() {
  const card = useMyCard();
  const { isDue, finish } = useIntro('welcome');
  return card && isDue ? <Doorway card={card} onEnter={finish} /> : null;
}

function Doorway({ card, onEnter }: { card: Card; onEnter: () => void }) {
  const title = t('status.accepted.title', { name: card.firstName });
  const action = t(usePause().on ? 'status.accepted.pausedAction' : 'status.accepted.action');
  const opacity = useEased(1, { from: 0, duration: 2 * motion.slow });
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.88, 1] });
  useOverlayId(true);
  useEffect(() => haptics.success(), []);

  return (
    <Layer label={title} onClose={onEnter}>
      <BottomTabBarHeightContext value={undefined}>
        <AppFrame>
          <Screen plum scroll footer={<Button label={action} onPress={onEnter} />}>
            <Animated.View style={[styles.greeting, { opacity, transform: [{ scale }] }]}>
              <View style={styles.arch}>
                <OwnPortrait halo share={0.3} />
              </View>
              <Text variant="overline" tone="gold" align="center">
                {t('status.accepted.overline')}
              </Text>
              <Text role="heading" variant="headline" align="center">
                {title}
              </Text>
              <Text tone="muted" align="center">
                {t('status.accepted.message')}
              </Text>
              <CommitteeNote />
            </Animated.View>
          </Screen>
        </AppFrame>
      </BottomTabBarHeightContext>
    </Layer>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.sm },
  arch: { alignSelf: 'center', marginTop: 80, marginBottom: space.lg },
});
