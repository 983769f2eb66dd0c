import Images from 'lucide-react-native/icons/images';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { nameAndAge } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { ChangesDetail, summaryOf } from '@/components/profile/ChangesDetail';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useSelection } from '@/hooks/console/useSelection';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

export function ChangesScreen() {
  const pages = usePages('profile.changes', {});
  const selection = useSelection(pages.query.data?.items);
  useFeed('profileChanges', 'profile.changes');
  useFreshPhotos('profile.changes');

  return (
    <ListDetail
      title={t('console.sections.changes')}
      subtitle={t('profile.review.order')}
      pages={pages}
      selection={selection}
      empty={{
        icon: Images,
        title: t('profile.review.empty.title'),
        message: t('profile.review.empty.message'),
      }}
      row={(member) => ({
        title: nameAndAge(member),
        subtitle: summaryOf(member),
        leading: <Avatar photo={member.photos[0]} size={ROW_AVATAR} />,
      })}
    >
      {(member) => <ChangesDetail member={member} />}
    </ListDetail>
  );
}
