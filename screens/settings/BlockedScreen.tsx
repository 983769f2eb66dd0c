import Ban from 'lucide-react-native/icons/ban';
import moment from 'moment';
import { NameList } from '@/components/safety/NameList';
import { useMutes } from '@/hooks/lounge/useMutes';
import { askToUnblock } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

export function BlockedScreen() {
  const { query, loadMore } = usePages('safety.blocked', {});
  const mutes = useMutes();
  const data = query.data && { items: [...mutes, ...query.data.items] };
  const intro = t('safety.blocked.intro');
  return (
    <NameList
      title={t('safety.blocked.title')}
      intro={mutes.length > 0 ? t('lounge.mute.intro', { intro }) : intro}
      pages={{ query: { ...query, data }, loadMore }}
      empty={{
        icon: Ban,
        title: t('safety.blocked.none'),
        message: t('safety.blocked.noneMessage'),
      }}
      subtitle={(row) =>
        'undo' in row
          ? row.source
          : t('safety.blocked.since', { date: moment(row.blockedAt).format('ll') })
      }
      action={(row) =>
        'undo' in row
          ? row.undo
          : {
              label: t('safety.unblock.action'),
              'aria-label': t('safety.unblock.label', { name: row.firstName }),
              onPress: () => askToUnblock(row),
            }
      }
    />
  );
}
