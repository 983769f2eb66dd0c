import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Inbox from 'lucide-react-native/icons/inbox';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { dotted, durationOf, nameAndAge } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { ApplicationDetail } from '@/components/review/ApplicationDetail';
import { IconTile } from '@/components/ui/IconTile';
import { useColleagues } from '@/hooks/review/useColleagues';
import { useQueue, type Applicant } from '@/hooks/review/useQueue';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

export function ApplicationsScreen() {
  const queue = useQueue();
  const readerOf = useColleagues(queue.selection.selected?.id);
  const now = useNow();

  function row({ id, content, photos, previous, submittedAt }: Applicant) {
    const reader = readerOf(id);
    const wait = previous
      ? t('review.resubmitted')
      : t('review.waiting', { time: durationOf(now - submittedAt) });
    return {
      title: nameAndAge(content),
      subtitle: reader ? t('review.reading', { name: reader }) : dotted(content.city, wait),
      leading: <Avatar photo={photos[0]} size={ROW_AVATAR} />,
      trailing: reader ? <IconTile round icon={Eye} tone="gold" size={28} /> : null,
    };
  }

  return (
    <ListDetail
      title={t('console.sections.applications')}
      subtitle={t('review.subtitle')}
      pages={queue.pages}
      selection={queue.selection}
      row={row}
      empty={{
        icon: Inbox,
        title: t('review.empty.title'),
        message: t('review.empty.message'),
        action: {
          label: t('review.empty.action'),
          onPress: () => router.navigate('/console/overview'),
        },
      }}
    >
      {(applicant) => (
        <ApplicationDetail applicant={applicant} queue={queue} reader={readerOf(applicant.id)} />
      )}
    </ListDetail>
  );
}
