import { DetailPage } from '@/components/console/DetailPage';
import { PhotoGrid } from '@/components/console/PhotoGrid';
import { dotted, durationOf, nameAndAge } from '@/components/console/wording';
import { ChangeComparison } from '@/components/profile/ChangeComparison';
import { ChangeDecision } from '@/components/profile/ChangeDecision';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ItemOf } from '@/hooks/server/usePages';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

type ChangedMember = ItemOf<'profile.changes'>;

export interface ChangeProps {
  member: ChangedMember;
  change: ChangedMember['changes'][number];
}

export const summaryOf = ({ changes, since }: ChangedMember) =>
  dotted(
    t('profile.review.count', { count: changes.length }),
    t('profile.review.waiting', { time: durationOf(serverNow() - since) }),
  );

export function ChangesDetail({ member }: { member: ChangedMember }) {
  const isOwn = useMe().id === member.id;
  return (
    <DetailPage title={nameAndAge(member)} subtitle={dotted(member.city, summaryOf(member))}>
      {isOwn && <Banner message={t('errors.ownCase')} />}
      {member.changes.map((change) => (
        <Card
          key={change.value}
          role="group"
          aria-label={t(`profile.review.proposed.${change.kind}`)}
        >
          <ChangeComparison member={member} change={change} />
          {!isOwn && <ChangeDecision member={member} change={change} />}
        </Card>
      ))}
      <SectionLabel title={t('profile.review.approvedPhotos')} />
      <PhotoGrid name={member.firstName} photos={member.photos} />
    </DetailPage>
  );
}
