import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/constants/theme';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  overline?: string;
  /** Shows a back button, which leads here when there is no history. */
  back?: Href;
  /** Shows a back button that does this instead of navigating. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Takes the title's place: a progress bar, or a face and a name. */
  children?: ReactNode;
}

const NARROW_BELOW = 360;

export function Header(props: HeaderProps) {
  const { title, subtitle, overline, back, onBack, actions, children } = props;
  const hasBack = back !== undefined || onBack !== undefined;
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  // A single word shrinks to fit, since it has nowhere to wrap.
  const fit = !title?.includes(' ') && { numberOfLines: 1, adjustsFontSizeToFit: true };

  return (
    <View style={[styles.header, narrow && styles.narrowHeader]}>
      {hasBack && <BackButton fallback={back} onPress={onBack} />}
      <View style={styles.middle}>
        {overline ? (
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text
            role="heading"
            variant={hasBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.3}
            {...fit}
            style={narrow && !hasBack && styles.narrowTitle}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant={hasBack ? 'caption' : 'body'} tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
  },
  narrowHeader: { gap: space.sm },
  narrowTitle: { fontSize: 24, lineHeight: 30 },
  middle: { flex: 1 },
});
