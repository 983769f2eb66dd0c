import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { PlanWarning } from '@/components/billing/PlanWarning';
import { PauseOnLapseRow } from '@/components/pause/PauseOnLapseRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { t } from '@/i18n';

const POINTS = [
  ['seen', Eye],
  ['hidden', EyeOff],
  ['lounge', Crown],
] as const;

export function IncognitoSheet({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { setOn } = useIncognito();
  const turnOff = () => {
    onClose();
    void setOn(false);
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('incognito.sheet.title')}
      footer={<Button variant="secondary" label={t('incognito.sheet.turnOff')} onPress={turnOff} />}
    >
      <PlanWarning />
      <ListGroup>
        {POINTS.map(([point, icon]) => (
          <ListRow
            key={point}
            icon={icon}
            title={t(`incognito.sheet.${point}.title`)}
            subtitle={t(`incognito.sheet.${point}.body`)}
          />
        ))}
        <PauseOnLapseRow />
      </ListGroup>
      <Text variant="caption" tone="muted">
        {t('incognito.sheet.lasts')}
      </Text>
    </Sheet>
  );
}
