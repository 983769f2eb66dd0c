import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Divider } from 'react-native-paper';
import { ConsolePage } from '@/components/console/ConsolePage';
import { HistoryRow } from '@/components/moderation/HistoryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFeed } from '@/hooks/server/useFeed';
import { usePages, type ItemOf } from '@/hooks/server/usePages';
import { t } from '@/i18n';

function renderEntry({ item }: { item: ItemOf<'staff.log'> }) {
  const about = item.targetId && (item.targetName ?? t('console.audit.nameless'));
  return <HistoryRow line={{ ...item, event: item.action }} about={about} />;
}

const Separator = () => <Divider bold />;

export function AuditLogScreen() {
  const { query, loadMore } = usePages('staff.log', {});
  useFeed('applications', 'staff.log');
  useFeed('reports', 'staff.log');
  return (
    <ConsolePage title={t('console.sections.audit')} subtitle={t('console.audit.subtitle')}>
      <QueryState query={query} skeleton={<SkeletonRows avatar={36} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={ScrollText}
              title={t('console.audit.empty.title')}
              message={t('console.audit.empty.message')}
            />
          ) : (
            <FlashList
              role="list"
              tabIndex={0}
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={renderEntry}
              ItemSeparatorComponent={Separator}
              onEndReached={loadMore}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryState>
    </ConsolePage>
  );
}
