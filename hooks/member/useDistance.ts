import { KM_PER_MILE } from '@/domain/geo';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';
import { useAppearance } from '@/store/appearance';

/** Words a distance in the unit that the person has chosen. */
export function useDistance(): (km: number) => string {
  const unit = useAppearance((appearance) => appearance.unit);
  return (km) =>
    t(`member.distance.${unit}`, { count: unit === 'km' ? km : Math.round(km / KM_PER_MILE) });
}

/** "Atlanta · 6 km", or "Visiting Houston · 6 km". */
export function useWhereabouts({ city, visiting, km }: Card): string {
  const distance = useDistance();
  const place = visiting ? t('member.visiting', { city: visiting }) : city;
  return km === null ? place : `${place} · ${distance(km)}`;
}
