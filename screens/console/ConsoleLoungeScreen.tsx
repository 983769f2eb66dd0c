import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { AuthorAvatar } from '@/components/lounge/Byline';
import { OverseenThread } from '@/components/lounge/OverseenThread';
import { summaryOf, wordsOf } from '@/components/lounge/wording';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useSelection } from '@/hooks/console/useSelection';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

export function ConsoleLoungeScreen() {
  const pages = usePages('lounge.oversee', {});
  const selection = useSelection(pages.query.data?.items);
  useFeed('lounge', 'lounge.oversee');
  useFreshPhotos('lounge.oversee');

  return (
    <ListDetail
      title={t('lounge.title')}
      subtitle={t('lounge.staff.subtitle')}
      pages={pages}
      selection={selection}
      empty={{
        icon: MessagesSquare,
        title: t('lounge.staff.empty.title'),
        message: t('lounge.staff.empty.message'),
      }}
      row={(thread) => ({
        title: wordsOf(thread).title,
        subtitle: summaryOf(thread),
        leading: <AuthorAvatar post={thread} size={ROW_AVATAR} />,
      })}
    >
      {(thread) => <OverseenThread thread={thread} />}
    </ListDetail>
  );
}
