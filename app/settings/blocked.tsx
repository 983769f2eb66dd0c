import Ban from 'lucide-react-native/icons/ban';
import moment from 'moment';
import { NameList } from '@/components/safety/NameList';
import { askToUnblock } from '@/hooks/safety/block';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

export default function Blocked() {
  return (
    <NameList
      title={t('safety.blocked.title')}
      intro={t('safety.blocked.intro')}
      pages={usePages('safety.blocked', {})}
      empty={{
        icon: Ban,
        title: t('safety.blocked.none'),
        message: t('safety.blocked.noneMessage'),
      }}
      subtitle={({ blockedAt }) =>
        t('safety.blocked.since', { date: moment(blockedAt).format('ll') })
      }
      action={(member) => ({
        label: t('safety.unblock.action'),
        'aria-label': t('safety.unblock.label', { name: member.firstName }),
        onPress: () => askToUnblock(member),
      })}
    />
  );
}
