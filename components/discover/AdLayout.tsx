import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { radius, space, themes } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';

interface AdLayoutProps {
  /** Says that this is an ad, and whose. */
  label: string;
  photo?: PhotoRef | null;
  /** Stands in an arch when there is no photo. */
  icon: LucideIcon;
  headline: string;
  body: string;
  action: ButtonProps;
  inert?: boolean;
}

const ROOMY_FROM = 740;

/** An ad is plum in both themes, so that it is never taken for a member. It fills its parent. */
export function AdLayout({ label, photo, icon, headline, body, action, inert }: AdLayoutProps) {
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_FROM;
  const archWidth = roomy ? 132 : 56;

  return (
    <ThemeScope name="plum">
      <View style={styles.card}>
        <View style={[styles.picture, !photo && styles.belowLabel]}>
          {photo ? (
            <Photo photo={photo} style={StyleSheet.absoluteFill} />
          ) : (
            <Arch centered width={archWidth} height={1.3 * archWidth}>
              <Icon icon={icon} size={0.4 * archWidth} tone="gold" />
            </Arch>
          )}
        </View>
        <Pill label={label} tone={photo ? 'onPhoto' : 'gold'} style={styles.label} />
        <View style={[styles.words, roomy && styles.roomy]}>
          <Text
            role="heading"
            aria-level={2}
            variant={roomy ? 'title' : 'heading'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {headline}
          </Text>
          <Text
            variant={roomy ? 'body' : 'caption'}
            tone="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {body}
          </Text>
          <Button
            {...action}
            {...(inert && { onPress: undefined, tabIndex: -1 })}
            size={roomy ? 'regular' : 'small'}
            style={roomy && styles.action}
          />
        </View>
      </View>
    </ThemeScope>
  );
}

const { background, border } = themes.plum.colors;

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: border,
    backgroundColor: background,
  },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  belowLabel: { marginTop: space.xxxl },
  label: { position: 'absolute', top: space.md, left: space.md, right: space.md },
  words: { gap: space.sm, padding: space.md },
  roomy: { padding: space.xl },
  action: { marginTop: space.md },
});
