import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { dotted, durationOf } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { CaseDetail } from '@/components/reports/CaseDetail';
import { CountBadge } from '@/components/ui/CountBadge';
import { useFreshPhotos } from '@/hooks/console/useFreshPhotos';
import { useSelection } from '@/hooks/console/useSelection';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages } from '@/hooks/server/usePages';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

export function ReportsScreen() {
  const pages = usePages('reports.queue', {});
  const selection = useSelection(pages.query.data?.items);
  const now = useNow();
  useFeed('reports', 'reports.queue');
  useFreshPhotos('reports.queue');

  return (
    <ListDetail
      title={t('console.sections.reports')}
      subtitle={t('reports.subtitle')}
      pages={pages}
      selection={selection}
      empty={{
        icon: ShieldCheck,
        title: t('reports.empty.title'),
        message: t('reports.empty.message'),
      }}
      row={({ firstName, photo, reason, openedAt, openReports }) => ({
        leading: <Avatar photo={photo} size={ROW_AVATAR} />,
        title: firstName,
        subtitle: dotted(t(`safety.reasons.${reason}`), durationOf(now - openedAt)),
        trailing: openReports > 1 && <CountBadge count={openReports} />,
      })}
    >
      {(row) => <CaseDetail row={row} />}
    </ListDetail>
  );
}
