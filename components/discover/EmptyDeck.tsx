import Compass from 'lucide-react-native/icons/compass';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextButton } from '@/components/ui/TextButton';
import { isSelective, widened } from '@/domain/discover/filters';
import { ageLabel, useBrowsing } from '@/hooks/discover/useBrowsing';
import { useDistance } from '@/hooks/member/useDistance';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

interface EmptyDeckProps {
  looking: boolean;
  onLookAgain: () => void;
  onEditFilters: () => void;
}

export function EmptyDeck({ looking, onLookAgain, onEditFilters }: EmptyDeckProps) {
  const distance = useDistance();
  const save = useChange('discover.saveFilters');
  const { filters } = useBrowsing();
  const wider = widened(filters);
  const nextStep = wider
    ? {
        message: t(isSelective(filters) ? 'intentions.filters.widen' : 'discover.empty.narrow', {
          low: wider.ageMin,
          high: ageLabel(wider.ageMax),
          distance: distance(wider.maxKm),
        }),
        action: {
          label: t('discover.empty.widen'),
          loading: save.isPending,
          onPress: () => save.mutate(wider),
        },
      }
    : {
        message: t('discover.empty.widest'),
        action: { label: t('discover.empty.lookAgain'), loading: looking, onPress: onLookAgain },
      };

  return (
    <EmptyState icon={Compass} title={t('discover.empty.title')} {...nextStep}>
      <TextButton label={t('discover.empty.editFilters')} onPress={onEditFilters} />
    </EmptyState>
  );
}
