import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { MOST_HIDDEN_NUMBERS as limit } from '@/domain/hiding/keys';
import { useHiddenNumbers } from '@/hooks/hiding/useHiddenNumbers';
import { t } from '@/i18n';

export function HiddenNumbers() {
  const { all, known, remove } = useHiddenNumbers();
  if (all.length === 0) return null;
  const unknown = all.length - known.length;
  return (
    <View style={styles.list}>
      <SectionLabel
        title={t('hiding.list', { count: all.length, limit })}
        action={{ label: t('hiding.remove.all'), onPress: () => remove(all) }}
      />
      <View style={styles.chips}>
        {known.map(({ key, ending }) => (
          <Chip
            key={key}
            icon={X}
            tone="accent"
            label={t('hiding.ending', { ending })}
            aria-label={t('hiding.remove.label', { ending })}
            onPress={() => remove([key])}
          />
        ))}
      </View>
      {unknown > 0 && (
        <Text variant="caption" tone="muted">
          {t('hiding.elsewhere', { count: unknown })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, marginTop: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
