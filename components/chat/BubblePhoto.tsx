import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { Bubble } from '@/domain/chat/rows';
import type { PhotoRef } from '@/domain/photos';
import { useBubblePhoto } from '@/hooks/chat/useBubblePhoto';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';
import { uncover, useUncovered } from '@/store/uncovered';

interface BubblePhotoProps {
  messageId: string;
  photo: NonNullable<Bubble['photo']>;
  covered: boolean;
  label: string;
  onView: (photo: PhotoRef) => void;
  style: ViewStyle;
}

const LONG_SIDE = 240;
const SHORTEST_SIDE = 150;

function sizeOf(aspect: number) {
  const side = (share: number) =>
    Math.round(Math.max(SHORTEST_SIDE, LONG_SIDE * Math.min(1, share)));
  return { width: side(aspect), minHeight: side(1 / aspect) };
}

/** A covered photo is not even fetched until it is asked for. */
export function BubblePhoto(props: BubblePhotoProps) {
  const { messageId, photo, covered, label, onView, style } = props;
  const styles = useStyles();
  const source = useBubblePhoto(messageId, photo.key);
  const isCovered = useUncovered(({ ids }) => covered && !ids.includes(messageId));
  const frame = [styles.frame, sizeOf(photo.aspect), style];

  if (isCovered) {
    return (
      <Touchable onPress={() => uncover(messageId)} style={[frame, styles.cover]}>
        <Icon icon={EyeOff} size={26} tone="accent" />
        <Text variant="bodyStrong" tone="accent" align="center">
          {t('chat.covered.title')}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {t('chat.covered.message')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => source && onView(source)} style={frame}>
      <Icon icon={ImageIcon} size={26} tone="muted" />
      {source && <Photo photo={source} cachePolicy="memory" style={styles.photo} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  cover: { gap: space.xs, padding: space.lg, backgroundColor: colors.accentTint },
  photo: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent' },
}));
