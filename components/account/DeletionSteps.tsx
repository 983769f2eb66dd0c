import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SEALED_DAYS } from '@/domain/safety/sealedChat';
import { t } from '@/i18n';

const STEPS = [
  ['now', EyeOff],
  ['soon', Eraser],
  ['later', Lock],
  ['kept', Archive],
] as const;

export function DeletionSteps() {
  return (
    <ListGroup>
      {STEPS.map(([step, icon]) => (
        <ListRow
          key={step}
          icon={icon}
          title={t(`account.delete.steps.${step}.title`, { days: SEALED_DAYS })}
          subtitle={t(`account.delete.steps.${step}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
