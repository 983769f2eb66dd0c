import { hashKey } from '@tanstack/react-query';
import { Fragment } from 'react';
import { ProfileReview } from '@/components/console/ProfileReview';
import { dateOf, dotted } from '@/components/console/wording';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { CaseFile } from '@/hooks/reports/useCase';
import { t } from '@/i18n';

/** The profile as the first report kept it, and again wherever it had changed by the next. */
export function KeptProfiles({ reports, photos }: Pick<CaseFile, 'reports' | 'photos'>) {
  return reports.map(({ id, createdAt, evidence: { profile } }, index) => {
    const before = reports[index - 1]?.evidence.profile;
    if (!profile || hashKey([profile]) === hashKey([before])) return null;
    const { firstName: name, age, job, education, city } = profile;
    return (
      <Fragment key={id}>
        <SectionLabel title={t('reports.profile', { date: dateOf(createdAt) })} />
        <Text>{dotted(t('member.nameAndAge', { name, age }), job, education, city)}</Text>
        <ProfileReview
          content={profile}
          photos={profile.photos.flatMap((kept) => photos.filter(({ key }) => key === kept.key))}
        />
      </Fragment>
    );
  });
}
