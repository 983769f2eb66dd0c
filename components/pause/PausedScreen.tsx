import Pause from 'lucide-react-native/icons/circle-pause';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { usePause } from '@/hooks/pause/usePause';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';
import { startDeck } from '@/store/deck';

/** Stands in for a tab that would show new members. */
export function PausedScreen({ tab }: { tab: 'discover' | 'likes' }) {
  const { setOn, isPending } = usePause();
  const photo = useMyCard()?.photos[0];
  // The cards that were dealt would be stale by the end of the pause.
  useEffect(() => startDeck(null), []);

  return (
    <Screen scroll header={<Header title={t(`common.tabs.${tab}`)} />}>
      <View style={styles.rest}>
        <Arch width={132} height={168}>
          {photo && <Photo photo={photo} />}
        </Arch>
        <Pill tone="gold" icon={Pause} label={t('pause.label')} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t('pause.title')}
        </Text>
        <Text tone="muted" align="center" style={styles.words}>
          {t(`pause.${tab}`)}
        </Text>
        <Button
          label={t('pause.resume')}
          loading={isPending}
          onPress={() => setOn(false)}
          style={styles.action}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rest: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  words: { maxWidth: 300 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.md },
});
