import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { LikesTabs } from '@/components/likes/LikesTabs';
import { LockedList } from '@/components/likes/LockedList';
import { MemberList } from '@/components/likes/MemberList';
import { PausedScreen } from '@/components/pause/PausedScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useFreshLikes } from '@/hooks/likes/useLikes';
import { usePause } from '@/hooks/pause/usePause';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function LikesScreen() {
  const list = useLocalSearchParams().list === 'secondChance' ? 'secondChance' : 'likesYou';
  const List = useMe().tier === 'free' ? LockedList : MemberList;
  useFreshLikes();
  if (usePause().on) return <PausedScreen tab="likes" />;
  return (
    <Screen
      padded={false}
      header={<Header title={t('common.tabs.likes')} />}
      contentStyle={styles.content}
    >
      <LikesTabs value={list} onChange={(chosen) => router.setParams({ list: chosen })} />
      <List key={list} list={list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
