import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { NamedMember } from '@/hooks/safety/block';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';

const INITIAL = 44;
const ROOM_FOR_AN_INITIAL = 360;

interface NameListProps<Item> {
  title: string;
  intro: string;
  /** As `usePages` returns it. */
  pages: {
    query: ComponentProps<typeof QueryState<{ items: Item[] }>>['query'];
    loadMore: () => void;
  };
  empty: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;
  subtitle: (item: Item) => string;
  action: (item: Item) => ButtonProps;
}

/** A page of Settings that lists people whose photos the member may no longer see. */
export function NameList<Item extends NamedMember & { icon?: LucideIcon }>(
  props: NameListProps<Item>,
) {
  const { title, intro, pages, empty, subtitle, action } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const goBack = useGoBack('/settings');

  const renderItem = ({ item }: { item: Item }) => (
    <ListGroup style={styles.row}>
      <ListRow
        leading={
          width / fontScale >= ROOM_FOR_AN_INITIAL && (
            <View aria-hidden style={styles.initial}>
              {item.icon ? (
                <Icon icon={item.icon} tone="accent" />
              ) : (
                <Text variant="heading" tone="accent" maxFontSizeMultiplier={1}>
                  {Array.from(item.firstName)[0]}
                </Text>
              )}
            </View>
          )
        }
        title={item.firstName}
        subtitle={subtitle(item)}
        trailing={<Button size="small" variant="secondary" {...action(item)} />}
      />
    </ListGroup>
  );

  return (
    <Screen header={<Header title={title} back="/settings" />}>
      <QueryState query={pages.query} skeleton={<SkeletonRows avatar={INITIAL} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              {...empty}
              action={{ label: t('safety.backToSettings'), variant: 'secondary', onPress: goBack }}
            />
          ) : (
            <FlashList
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={renderItem}
              onEndReached={pages.loadMore}
              ListHeaderComponent={
                <Text tone="muted" style={styles.intro}>
                  {intro}
                </Text>
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  intro: { marginBottom: space.lg },
  row: { marginBottom: space.sm },
  initial: {
    width: INITIAL,
    height: INITIAL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
}));
