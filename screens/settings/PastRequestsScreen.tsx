import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import { NameList } from '@/components/safety/NameList';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { daysLeft, SEALED_DAYS as days } from '@/domain/safety/sealedChat';
import type { NamedMember } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';
import { useLingering } from '@/hooks/ui/useLingering';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { serverNow } from '@/services/clock';

export function PastRequestsScreen() {
  const pages = usePages('safety.pastRequests', {}, { staleTime: 0 });
  const [chosen, setChosen] = useState<NamedMember | null>(null);
  const seal = useLingering(chosen);
  return (
    <>
      <NameList
        title={t('safety.pastRequests.title')}
        intro={t('safety.pastRequests.intro', { days })}
        pages={pages}
        empty={{
          icon: Clock,
          title: t('safety.pastRequests.none'),
          message: t('safety.pastRequests.noneMessage', { days }),
        }}
        subtitle={({ sentAt, expiresAt }) =>
          t('safety.pastRequests.dates', {
            date: moment(sentAt).format('ll'),
            count: daysLeft(expiresAt, serverNow()),
          })
        }
        action={(request) => ({
          label: t('safety.report.action'),
          'aria-label': t('safety.report.title', { name: request.firstName }),
          onPress: () => setChosen(request),
        })}
      />
      {seal && (
        <ReportSheet
          visible={chosen !== null}
          onClose={() => setChosen(null)}
          title={t('safety.report.title', { name: seal.firstName })}
          hint={t('safety.pastRequests.evidence')}
          subjectId={seal.id}
          send={(report) => call('safety.reportPastRequest', { ...report, seal: seal.id })}
        />
      )}
    </>
  );
}
