import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Images from 'lucide-react-native/icons/images';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { STRONG, type StrengthStep } from '@/domain/profile/strength';
import { t } from '@/i18n';

const ICONS = {
  intentions: HandHeart,
  interests: Sparkles,
  selfie: BadgeCheck,
  photos: Images,
  about: PenLine,
};

export function StepRow({
  step,
  onOpen,
}: {
  step: StrengthStep;
  onOpen: (step: StrengthStep) => void;
}) {
  const { name, done } = step;
  return (
    <ListRow
      leading={
        done ? <IconTile round icon={Check} tone="primary" /> : <IconTile icon={ICONS[name]} />
      }
      title={t(`strength.steps.${name}.title`)}
      subtitle={done ? t('strength.done') : t(`strength.steps.${name}.hint`, STRONG)}
      onPress={() => onOpen(step)}
    />
  );
}
