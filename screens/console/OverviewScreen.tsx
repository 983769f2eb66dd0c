import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConsolePage } from '@/components/console/ConsolePage';
import { Charts } from '@/components/review/Charts';
import { Figures } from '@/components/review/Figures';
import { QueryState } from '@/components/ui/QueryState';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import { OVERVIEW_SPANS } from '@/domain/review/totals';
import { useIsWide } from '@/hooks/console/useIsWide';
import { useCall } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';
import { t } from '@/i18n';

const SPANS = OVERVIEW_SPANS.map((count) => ({
  value: count,
  label: t('console.days', { count }),
}));
const SKELETON = [116, 264, 190].map((height) => <Skeleton key={height} height={height} />);

export function OverviewScreen() {
  const wide = useIsWide();
  const [span, setSpan] = useState<(typeof OVERVIEW_SPANS)[number]>(30);
  const overview = useCall('review.overview', { span }, { keepPrevious: true });
  useFeed('applications', 'review.overview');
  useFeed('reports', 'review.overview');

  const spans = (
    <View style={wide && styles.spans}>
      <Segmented
        label={t('review.overview.span')}
        options={SPANS}
        value={span}
        onChange={setSpan}
      />
    </View>
  );
  return (
    <ConsolePage
      scroll
      title={t('console.sections.overview')}
      subtitle={t('review.overview.subtitle')}
      actions={wide && spans}
      contentStyle={styles.content}
    >
      {!wide && spans}
      <QueryState query={overview} skeleton={SKELETON}>
        {(reply) => (
          <>
            <Figures {...reply} />
            <Charts {...reply} />
          </>
        )}
      </QueryState>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({ spans: { width: 300 }, content: { gap: space.md } });
