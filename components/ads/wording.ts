import moment from 'moment';
import { dateOf } from '@/components/console/wording';
import { phaseOn, type Ad } from '@/domain/ads/ad';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

export const phaseToday = (ad: Ad) => phaseOn(ad, moment(serverNow()).format('YYYY-MM-DD'));

export const scheduleOf = (ad: Ad) =>
  t(`ads.phases.${phaseToday(ad)}`, { start: dateOf(ad.startsOn), end: dateOf(ad.endsOn) });
