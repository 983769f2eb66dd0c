import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';
import { useAppearance } from '@/store/appearance';

export function AppSection({ withDistance }: { withDistance: boolean }) {
  const { scheme, setScheme, unit, setUnit } = useAppearance();
  return (
    <>
      <SectionLabel title={t('settings.app')} />
      <ListGroup>
        <ListRow
          icon={Bell}
          title={t('settings.notifications.title')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ChoiceRow
          icon={Moon}
          title={t('settings.scheme.title')}
          options={['system', 'light', 'dark']}
          labelOf={(option) => t(`settings.scheme.${option}`)}
          value={scheme}
          onChange={setScheme}
        />
        {withDistance && (
          <ChoiceRow
            icon={Ruler}
            title={t('settings.unit.title')}
            options={['km', 'miles']}
            labelOf={(option) => t(`settings.unit.${option}`)}
            value={unit}
            onChange={setUnit}
          />
        )}
      </ListGroup>
    </>
  );
}
