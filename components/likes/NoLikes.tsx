import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Undo from 'lucide-react-native/icons/undo-2';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LikesList } from '@/domain/likes/lists';
import { t } from '@/i18n';

export function NoLikes({ list }: { list: LikesList }) {
  return (
    <EmptyState
      icon={list === 'likesYou' ? Heart : Undo}
      title={t(`likes.${list}.emptyTitle`)}
      message={t(`likes.${list}.emptyMessage`)}
      action={{ label: t('likes.discover'), onPress: () => router.navigate('/discover') }}
    />
  );
}
