import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState } from 'react';
import { MemberReportSheet } from '@/components/safety/MemberReportSheet';
import { NameList } from '@/components/safety/NameList';
import { daysLeft, SEALED_DAYS as days } from '@/domain/safety/sealedChat';
import type { NamedMember } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

export function PastMatchesScreen() {
  const pages = usePages('safety.pastMatches', {}, { staleTime: 0 });
  const [reported, setReported] = useState<NamedMember | null>(null);
  return (
    <>
      <NameList
        title={t('safety.past.title')}
        intro={t('safety.past.intro', { days })}
        pages={pages}
        empty={{
          icon: Clock,
          title: t('safety.past.none'),
          message: t('safety.past.noneMessage', { days }),
        }}
        subtitle={({ matchedAt, expiresAt }) =>
          t('safety.past.dates', {
            date: moment(matchedAt).format('ll'),
            count: daysLeft(expiresAt, serverNow()),
          })
        }
        action={(member) => ({
          label: t('safety.report.action'),
          'aria-label': t('safety.report.title', { name: member.firstName }),
          onPress: () => setReported(member),
        })}
      />
      <MemberReportSheet member={reported} onClose={() => setReported(null)} />
    </>
  );
}
