import Pause from 'lucide-react-native/icons/circle-pause';
import { useEffect } from 'react';
import { OwnPortrait } from '@/components/member/OwnPortrait';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { usePause } from '@/hooks/pause/usePause';
import { t } from '@/i18n';
import { startDeck } from '@/store/deck';

/** Stands in for a tab that would show new members. */
export function PausedScreen({ tab }: { tab: 'discover' | 'likes' }) {
  const { setOn, isPending } = usePause();
  // The cards that were dealt would be stale by the end of the pause.
  useEffect(() => startDeck(null), []);

  return (
    <Screen scroll header={<Header title={t(`common.tabs.${tab}`)} />}>
      <Hero
        fills
        title={t('pause.title')}
        message={t(`pause.${tab}`)}
        action={{ label: t('pause.resume'), loading: isPending, onPress: () => setOn(false) }}
      >
        <OwnPortrait />
        <Pill tone="gold" icon={Pause} label={t('pause.label')} />
      </Hero>
    </Screen>
  );
}
