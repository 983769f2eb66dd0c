import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { t } from '@/i18n';

interface PhotoMenuProps {
  visible: boolean;
  index: number;
  total: number;
  onClose: () => void;
  onMove: (to: number) => void;
  onRemove: () => void;
}

/** Does by buttons what dragging does. */
export function PhotoMenu({ index, total, onMove, onRemove, ...sheet }: PhotoMenuProps) {
  const moves = [
    { icon: Star, title: t('photos.makeMain'), to: 0 },
    { icon: ArrowLeft, title: t('photos.moveEarlier'), to: index - 1 },
    { icon: ArrowRight, title: t('photos.moveLater'), to: index + 1 },
  ].filter(({ to }) => to !== index && to >= 0 && to < total);
  return (
    <ActionSheet
      {...sheet}
      title={t('photos.numbered', { number: index + 1 })}
      actions={[
        ...moves.map(({ to, ...move }) => ({ ...move, onPress: () => onMove(to) })),
        { icon: Trash, title: t('photos.remove'), danger: true, onPress: onRemove },
      ]}
    />
  );
}
