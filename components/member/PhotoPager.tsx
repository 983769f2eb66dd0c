import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors, photoGradient, radius, shadows, space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';

const TURNS = [
  { step: -1, label: 'member.previousPhoto' },
  { step: 1, label: 'member.nextPhoto' },
] as const;

/** Fills its parent with a member's photos. A tap on either half turns them. */
export function PhotoPager({ card, inert }: { card: Card; inert?: boolean }) {
  const { firstName: name, photos } = card;
  const total = photos.length;
  const [chosen, setChosen] = useState(0);
  const shown = Math.min(chosen, total - 1);

  const turn = (step: number) => {
    haptics.select();
    setChosen((shown + step + total) % total);
  };

  return (
    <View style={styles.pager}>
      {/* The next photo waits unseen, so that a turn never shows a blank. */}
      {photos.slice(0, shown + 2).map((photo, index) => (
        <View
          key={photo.key}
          aria-hidden={index !== shown}
          style={[StyleSheet.absoluteFill, index !== shown && styles.waiting]}
        >
          <Photo
            photo={photo}
            label={t('member.photo', { name, number: index + 1, total })}
            priority={index === shown ? 'high' : 'low'}
          />
        </View>
      ))}
      {total > 1 && (
        <>
          <LinearGradient colors={[photoGradient[1], photoGradient[0]]} style={styles.shade} />
          <View style={styles.marks}>
            {photos.map(({ key }, index) => (
              <View key={key} style={[styles.mark, index === shown && styles.current]} />
            ))}
          </View>
          {TURNS.map(({ step, label }) => (
            <Touchable
              key={step}
              aria-label={t(label)}
              tabIndex={inert ? -1 : 0}
              onPress={inert ? undefined : () => turn(step)}
              style={styles.half}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
  waiting: { opacity: 0 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: 56, opacity: 0.4 },
  marks: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    gap: space.xs,
  },
  mark: {
    ...shadows.soft,
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.onPhotoFaint,
  },
  current: { backgroundColor: fixedColors.onPhoto },
  half: { flex: 1, borderRadius: radius.lg, outlineOffset: -4 },
});
