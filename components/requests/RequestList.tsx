import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RequestCard } from '@/components/requests/RequestCard';
import { MemberReportSheet } from '@/components/safety/MemberReportSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { fold } from '@/domain/text';
import { useRequests, type ReceivedRequest } from '@/hooks/requests/useRequests';
import { t } from '@/i18n';

const CURTAIN = 'curtain';
type Row = ReceivedRequest | typeof CURTAIN;

export function RequestList({ header, search = '' }: { header?: ReactElement; search?: string }) {
  const { query, loadMore } = useRequests();
  const [revealed, setRevealed] = useState(false);
  // Held by the list, so that a sender who takes their request away cannot close the report.
  const [reported, setReported] = useState<Card | null>(null);
  const named = (requests: ReceivedRequest[] = []) =>
    requests.filter(({ sender }) => fold(sender.firstName).includes(fold(search)));
  const [shown, hidden] = [named(query.data?.shown), named(query.data?.hidden)];
  const rows: Row[] = hidden.length > 0 ? [...shown, CURTAIN, ...(revealed ? hidden : [])] : shown;

  const renderItem = ({ item }: { item: Row }) =>
    item === CURTAIN ? (
      <ListRow
        icon={EyeOff}
        title={t('requests.hidden.title', { count: hidden.length })}
        subtitle={t('requests.hidden.subtitle')}
        value={t(revealed ? 'requests.hidden.hide' : 'requests.hidden.show')}
        aria-expanded={revealed}
        onPress={() => setRevealed(!revealed)}
        style={styles.curtain}
      />
    ) : (
      <RequestCard key={item.fromId} request={item} onReport={() => setReported(item.sender)} />
    );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (row === CURTAIN ? row : row.fromId)}
        renderItem={renderItem}
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
            {() => (
              <View style={styles.room}>{search.trim() ? <NobodyNamed /> : <NoRequests />}</View>
            )}
          </QueryState>
        }
      />
      <MemberReportSheet offersBlock member={reported} onClose={() => setReported(null)} />
    </>
  );
}

const NobodyNamed = () => (
  <EmptyState
    icon={Search}
    title={t('matches.notFound.title')}
    message={t('matches.notFound.message')}
  />
);

function NoRequests() {
  return (
    <EmptyState
      icon={Star}
      title={t('requests.none.title')}
      message={t('requests.none.message')}
      action={{ label: t('requests.none.action'), onPress: () => router.navigate('/discover') }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg },
  header: { marginHorizontal: -space.lg, paddingBottom: space.sm },
  room: { paddingTop: space.xxl },
  curtain: { marginBottom: space.md },
});
