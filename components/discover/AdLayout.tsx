import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { radius, space, themes } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { t } from '@/i18n';

/** What the deck adds to an ad. A preview has neither. */
export interface AdInDeck {
  inert?: boolean;
  onRemoveAds?: () => void;
}

interface AdLayoutProps extends AdInDeck {
  /** Says that this is an ad, and whose. */
  label: string;
  photo?: PhotoRef | null;
  /** Stands in an arch when there is no photo. */
  icon: LucideIcon;
  headline: string;
  body: string;
  action: ButtonProps;
}

const ROOMY_FROM = 740;

/** An ad is plum in both themes, so that it is never taken for a member. It fills its parent. */
export function AdLayout(props: AdLayoutProps) {
  const { label, photo, icon, headline, body, action, inert, onRemoveAds } = props;
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_FROM;
  const archWidth = roomy ? 132 : 56;
  const unpressable = inert && ({ onPress: undefined, tabIndex: -1 } as const);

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
        <View style={styles.top}>
          <Pill label={label} tone="gold" style={styles.label} />
          {onRemoveAds && (
            <Chip label={t('discover.ad.remove')} onPress={onRemoveAds} {...unpressable} />
          )}
        </View>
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
            {...unpressable}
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
  top: {
    position: 'absolute',
    top: space.xs,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
  },
  label: { flex: 1, marginTop: space.sm },
  words: { gap: space.sm, padding: space.md },
  roomy: { padding: space.xl },
  action: { marginTop: space.md },
});
