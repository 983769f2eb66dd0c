import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/constants/theme';
import type { Match } from '@/domain/chat/records';
import { t } from '@/i18n';

interface NoConversationsProps {
  isSearching: boolean;
  /** The latest of the new matches on show. */
  newMatch: Match | undefined;
}

const ICONS = { none: Heart, quiet: MessageCircle, notFound: Search };

export function NoConversations({ isSearching, newMatch }: NoConversationsProps) {
  if (isSearching && newMatch) return null;
  const step = newMatch ? 'quiet' : 'none';
  const kind = isSearching ? 'notFound' : step;
  const action = {
    label: t(`matches.${step}.action`),
    onPress: () => router.navigate(newMatch ? `/chat/${newMatch.id}` : '/discover'),
  };
  return (
    <View style={!newMatch && styles.room}>
      <EmptyState
        icon={ICONS[kind]}
        title={t(`matches.${kind}.title`)}
        message={t(`matches.${kind}.message`)}
        action={isSearching ? undefined : action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ room: { paddingTop: space.xxl } });
