import { useEffect } from 'react';
import { PRESENCE_LASTS } from '@/domain/review/presence';
import { useCall } from '@/hooks/server/useCall';
import { useFeed } from '@/hooks/server/useFeed';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';
import { call } from '@/services/api';

// A mark that goes missing harms nothing, so a failure is not worth a word.
const announce = (applicationId: string | null) =>
  void call('review.open', { applicationId }).catch(() => undefined);

/** Tells other reviewers what is open here. Gives a function that names who else has an application open. */
export function useColleagues(openId: string | undefined) {
  useEffect(() => {
    if (!openId) return;
    announce(openId);
    const timer = setInterval(() => announce(openId), PRESENCE_LASTS / 2);
    return () => clearInterval(timer);
  }, [openId]);
  const isReading = openId !== undefined;
  useEffect(() => (isReading ? () => announce(null) : undefined), [isReading]);

  useFeed('reviewing', 'review.colleagues');
  const { data: colleagues = [] } = useCall('review.colleagues', {});
  const now = useNow();
  return (id: string) => {
    const reader = colleagues.find(
      ({ applicationId, until }) => applicationId === id && now < until,
    );
    return reader && (reader.name ?? t('review.colleague'));
  };
}
