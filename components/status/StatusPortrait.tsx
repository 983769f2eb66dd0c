import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Pill } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

const ICONS = { waitlisted: Hourglass, changes_requested: Pencil };

export function StatusPortrait({ status }: { status: keyof typeof ICONS }) {
  const card = useMyCard();
  const photo = card?.photos[0];
  return (
    <View style={styles.portrait}>
      <View style={styles.doorway}>
        <Arch width={146} height={186}>
          {photo && <Photo photo={photo} />}
        </Arch>
        <Pill tone="gold" icon={ICONS[status]} label={t(`status.${status}.label`)} />
      </View>
      {card ? (
        <Text role="heading" variant="title" align="center">
          {t(`status.${status}.title`, { name: card.firstName })}
        </Text>
      ) : (
        <Skeleton height={34} />
      )}
      <Text tone="muted" align="center">
        {t(`status.${status}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { gap: space.sm },
  doorway: { alignItems: 'center', gap: space.md },
});
