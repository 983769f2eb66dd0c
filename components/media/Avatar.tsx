import User from 'lucide-react-native/icons/user-round';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface AvatarProps {
  photo: PhotoRef | null | undefined;
  size?: number;
  ring?: boolean;
  /** Shown when there is no photo. */
  icon?: ComponentProps<typeof Icon>['icon'];
}

// In a portrait the face is above the middle.
const FACE = { top: '25%', left: '50%' };

export function Avatar({ photo, size = 56, ring, icon = User }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[{ width: size, height: size }, ring && styles.ring]}>
      <View style={styles.circle}>
        {photo ? (
          <Photo photo={photo} contentPosition={FACE} style={styles.closeUp} />
        ) : (
          <Icon icon={icon} size={size / 2} tone="accent" />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.primary },
  closeUp: { width: '100%', height: '100%', transform: [{ scale: 1.35 }] },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceAlt,
  },
}));
