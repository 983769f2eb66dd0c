import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

const BUTTONS = [
  { name: 'rewind', isMain: false, look: { icon: Undo, variant: 'raised', tone: 'gold' } },
  { name: 'pass', isMain: true, look: { icon: X, variant: 'raised' } },
  { name: 'like', isMain: true, look: { icon: Heart, variant: 'filled', solid: true } },
  {
    name: 'write',
    isMain: false,
    look: { icon: Star, variant: 'raised', tone: 'accent', solid: true },
  },
] as const;

/** For each button, what it does. Null greys it out, and one that is not named is not drawn. */
type SwipeButtonsProps = Partial<Record<(typeof BUTTONS)[number]['name'], (() => void) | null>>;

const SHORT_BELOW = 640;

export function SwipeButtons(handlers: SwipeButtonsProps) {
  const isShort = useWindowDimensions().height < SHORT_BELOW;
  const [main, minor] = isShort ? (['medium', 'regular'] as const) : (['large', 'medium'] as const);
  return (
    <View style={styles.row}>
      {BUTTONS.filter(({ name }) => handlers[name] !== undefined).map(({ name, isMain, look }) => (
        <IconButton
          key={name}
          {...look}
          size={isMain ? main : minor}
          label={t(`discover.${name}`)}
          disabled={handlers[name] === null}
          onPress={handlers[name] ?? undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
