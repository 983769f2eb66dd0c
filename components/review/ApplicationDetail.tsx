import { DetailPage } from '@/components/console/DetailPage';
import { ProfileReview } from '@/components/console/ProfileReview';
import { factsOf, nameAndAge } from '@/components/console/wording';
import { Preload } from '@/components/media/Preload';
import { Background } from '@/components/review/Background';
import { Caution } from '@/components/review/Caution';
import { Changes } from '@/components/review/Changes';
import { DecisionBar } from '@/components/review/DecisionBar';
import { Rubric } from '@/components/review/Rubric';
import { VerdictSheets } from '@/components/review/VerdictSheets';
import { VerifiedBadge } from '@/components/selfie/VerifiedBadge';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { VouchCard } from '@/components/vouching/VouchCard';
import { photoChanges } from '@/domain/review/changes';
import { useDecision } from '@/hooks/review/useDecision';
import type { Applicant, ReviewQueue } from '@/hooks/review/useQueue';
import { t } from '@/i18n';

interface ApplicationDetailProps {
  applicant: Applicant;
  queue: ReviewQueue;
  /** A colleague who has it open too. */
  reader: string | undefined;
}

export function ApplicationDetail({ applicant, queue, reader }: ApplicationDetailProps) {
  const { content, photos, previous, verified, vouch } = applicant;
  const { following, selection } = queue;
  const decision = useDecision(applicant, queue);
  const earlier = decision.outdated ?? previous?.content ?? content;

  const footer = (
    <>
      <Caution decision={decision} reader={reader} onMoveOn={() => queue.finish(applicant)} />
      <DecisionBar decision={decision} onSkip={following && (() => selection.select(following))} />
    </>
  );
  return (
    <DetailPage
      title={nameAndAge(content)}
      subtitle={factsOf(content)}
      badge={
        <>
          {verified && <VerifiedBadge />}
          <Standing applicant={applicant} />
        </>
      }
      footer={footer}
    >
      {decision.outdated && (
        <Card highlighted>
          <Text variant="overline" tone="accent">
            {t('review.justEdited')}
          </Text>
          <Changes before={decision.outdated} after={content} />
        </Card>
      )}
      <Background applicant={applicant} />
      {vouch && <VouchCard vouch={vouch} />}
      <ProfileReview
        content={content}
        photos={photos}
        newKeys={photoChanges(earlier, content).added}
      />
      <Rubric />
      <VerdictSheets applicant={applicant} decision={decision} />
      <Preload photos={following?.photos ?? []} />
    </DetailPage>
  );
}

function Standing({ applicant: { history, previous } }: { applicant: Applicant }) {
  if (history.length > 0) return <Pill tone="danger" label={t('review.standing.returning')} />;
  if (previous) return <Pill tone="gold" label={t('review.standing.resubmitted')} />;
  return <Pill tone="neutral" label={t('review.standing.first')} />;
}
