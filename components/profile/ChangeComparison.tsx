import { StyleSheet, View } from 'react-native';
import { dateOf } from '@/components/console/wording';
import { Photo } from '@/components/media/Photo';
import type { ChangeProps } from '@/components/profile/ChangesDetail';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { shownAge, utcDate } from '@/domain/profile/age';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

const dateAndAge = (birthdate: string) =>
  t('profile.review.dateAndAge', {
    date: dateOf(birthdate),
    age: shownAge(birthdate, utcDate(serverNow())),
  });

/** The old beside the new. A photo is shown uncropped, so that nothing hides at its edges. */
export function ChangeComparison({ member, change: { kind, value, photo } }: ChangeProps) {
  const sides = [
    {
      label: t('profile.review.current'),
      tone: 'muted',
      photo: photo && member.photos[0],
      text: kind === 'name' ? member.firstName : member.birthdate,
    },
    { label: t(`profile.review.proposed.${kind}`), tone: 'accent', photo, text: value },
  ] as const;

  return (
    <View style={styles.sides}>
      {sides.map((side) => (
        <View key={side.label} style={styles.side}>
          <Text variant="overline" tone={side.tone}>
            {side.label}
          </Text>
          {side.photo ? (
            <Photo
              photo={side.photo}
              label={side.label}
              contentFit="contain"
              style={styles.photo}
            />
          ) : (
            <Text variant="heading">{kind === 'name' ? side.text : dateAndAge(side.text)}</Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.md },
  side: { flex: 1, gap: space.sm },
  photo: { width: '100%', aspectRatio: 3 / 4, maxHeight: 380, borderRadius: radius.sm },
});
