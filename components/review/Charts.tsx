import { Tiles } from '@/components/console/Tiles';
import { BarChart } from '@/components/review/BarChart';
import { RingChart } from '@/components/review/RingChart';
import { themes } from '@/constants/theme';
import { VERDICTS } from '@/domain/review/application';
import { averageWait, sumOf } from '@/domain/review/totals';
import { HOUR } from '@/domain/time';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';
import type { ReplyOf } from '@/services/api';

const { gold } = themes.plum.colors;

export function Charts({ days, openReports }: ReplyOf<'review.overview'>) {
  const { primary, danger, borderStrong } = useTheme().colors;
  const inks = {
    accepted: primary,
    changes_requested: gold,
    rejected: danger,
    fake: primary,
    harassment: danger,
    inappropriate_photo: gold,
    other: borderStrong,
  };
  const totals = sumOf(days);
  return (
    <>
      <Tiles minWidth={340}>
        <BarChart
          title={t('review.overview.submittedChart')}
          color={primary}
          days={days.map(({ date, submitted }) => ({ date, value: submitted }))}
        />
        <BarChart
          title={t('review.overview.waitChart')}
          color={gold}
          days={days.map((day) => ({ date: day.date, value: (averageWait(day) ?? 0) / HOUR }))}
        />
      </Tiles>
      <Tiles minWidth={340}>
        <RingChart
          title={t('review.overview.decisions')}
          parts={VERDICTS.map((verdict) => ({
            label: t(`moderation.events.application_${verdict}`),
            value: totals[verdict],
            color: inks[verdict],
          }))}
        />
        <RingChart
          title={t('review.overview.reports')}
          parts={openReports.map(({ reason, count }) => ({
            label: t(`safety.reasons.${reason}`),
            value: count,
            color: inks[reason],
          }))}
        />
      </Tiles>
    </>
  );
}
