import { DetailPage } from '@/components/console/DetailPage';
import { dotted, durationOf } from '@/components/console/wording';
import { MemberHistory } from '@/components/moderation/MemberHistory';
import { CaseActions } from '@/components/reports/CaseActions';
import { KeptProfiles } from '@/components/reports/KeptProfiles';
import { ReportCard } from '@/components/reports/ReportCard';
import { Banner } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { REPORTS_PER_DECISION } from '@/domain/reports/decision';
import { useCase, type CaseRow } from '@/hooks/reports/useCase';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

export function CaseDetail({ row }: { row: CaseRow }) {
  const query = useCase(row.id);
  const file = query.data;
  const waited = durationOf(useNow() - row.openedAt);
  const unshown = row.openReports - REPORTS_PER_DECISION;

  return (
    <DetailPage
      title={row.firstName}
      subtitle={dotted(
        t('reports.open', { count: row.openReports }),
        t('reports.waiting', { time: waited }),
      )}
      footer={file && file.reports.length > 0 && <CaseActions row={row} file={file} />}
    >
      <QueryState query={query} skeleton={<Skeleton height={320} />}>
        {({ standing, reports, photos }) => (
          <>
            {standing !== 'member' && (
              <Pill tone="danger" label={t(`reports.standing.${standing}`)} />
            )}
            {reports.map((report) => (
              <ReportCard key={report.id} report={report} photos={photos} />
            ))}
            {unshown > 0 && <Banner message={t('reports.more', { count: unshown })} />}
            <KeptProfiles reports={reports} photos={photos} />
            <MemberHistory userId={row.id} />
          </>
        )}
      </QueryState>
    </DetailPage>
  );
}
