import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { dotted, nameAndAge } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { SelfieDetail, waitOf } from '@/components/selfie/SelfieDetail';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useSelection } from '@/hooks/console/useSelection';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

export function SelfiesScreen() {
  const pages = usePages('selfie.queue', {});
  const selection = useSelection(pages.query.data?.items);
  useFeed('selfies', 'selfie.queue');
  useFreshPhotos('selfie.queue');

  return (
    <ListDetail
      title={t('console.sections.selfies')}
      subtitle={t('selfie.review.order')}
      pages={pages}
      selection={selection}
      row={(person) => ({
        title: nameAndAge(person),
        subtitle: dotted(person.city, waitOf(person)),
        leading: <Avatar photo={person.photos[0]} size={ROW_AVATAR} />,
      })}
      empty={{
        icon: BadgeCheck,
        title: t('selfie.review.empty.title'),
        message: t('selfie.review.empty.message'),
      }}
    >
      {(person) => <SelfieDetail key={person.selfie.key} person={person} />}
    </ListDetail>
  );
}
