import { StyleSheet } from 'react-native';
import { Tiles } from '@/components/console/Tiles';
import { durationOf } from '@/components/console/wording';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { acceptanceRate, averageWait, sumOf } from '@/domain/review/totals';
import { useIsWide } from '@/hooks/console/useIsWide';
import { useQueueLength } from '@/hooks/console/useQueueLength';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';
import type { ReplyOf } from '@/services/api';

export function Figures({ days, oldestSubmittedAt }: ReplyOf<'review.overview'>) {
  const now = useNow();
  const waiting = useQueueLength('applications');
  const totals = sumOf(days);
  const { submitted, accepted, rejected } = totals;
  const [wait, share] = [averageWait(totals), acceptanceRate(totals)];
  return (
    <Tiles minWidth={135}>
      <Figure
        label={t('review.overview.waiting')}
        value={waiting.figure}
        note={
          oldestSubmittedAt === null
            ? t('review.overview.queueClear')
            : t('review.overview.longestWait', { time: durationOf(now - oldestSubmittedAt) })
        }
      />
      <Figure
        label={t('review.overview.submitted')}
        value={String(submitted)}
        note={t('review.overview.perDay', { average: submitted / days.length })}
      />
      <Figure
        label={t('review.overview.wait')}
        value={wait === null ? null : durationOf(wait)}
        note={t('review.overview.waitNote')}
      />
      <Figure
        label={t('review.overview.rate')}
        value={share === null ? null : t('review.overview.percent', { share })}
        note={t('review.overview.rateNote', { accepted, answered: accepted + rejected })}
      />
    </Tiles>
  );
}

function Figure({ label, value, note }: { label: string; value: string | null; note: string }) {
  return (
    <Card accessible style={styles.figure}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <Text variant={useIsWide() ? 'title' : 'heading'}>{value ?? t('review.overview.none')}</Text>
      <Text variant="caption" tone="muted">
        {note}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, gap: space.xs } });
