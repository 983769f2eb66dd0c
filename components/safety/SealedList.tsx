import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import type { ComponentProps } from 'react';
import { NameList } from '@/components/safety/NameList';
import { daysLeft, SEALED_DAYS as days } from '@/domain/safety/sealedChat';
import type { NamedMember } from '@/hooks/safety/block';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

type Sealed = NamedMember & { expiresAt: number };

interface SealedListProps<Item extends Sealed> {
  of: 'past' | 'pastRequests';
  pages: ComponentProps<typeof NameList<Item>>['pages'];
  beganAt: (item: Item) => number;
  onReport: (item: Item) => void;
}

/** Matches or requests that have ended, for as long as they can be reported. */
export function SealedList<Item extends Sealed>(props: SealedListProps<Item>) {
  const { of, pages, beganAt, onReport } = props;
  return (
    <NameList
      title={t(`safety.${of}.title`)}
      intro={t(`safety.${of}.intro`, { days })}
      pages={pages}
      empty={{
        icon: Clock,
        title: t(`safety.${of}.none`),
        message: t(`safety.${of}.noneMessage`, { days }),
      }}
      subtitle={(item) =>
        t(`safety.${of}.dates`, {
          date: moment(beganAt(item)).format('ll'),
          count: daysLeft(item.expiresAt, serverNow()),
        })
      }
      action={(item) => ({
        label: t('safety.report.action'),
        'aria-label': t('safety.report.title', { name: item.firstName }),
        onPress: () => onReport(item),
      })}
    />
  );
}
