import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import { CHOICES } from '@/components/intentions/wording';
import { ChipGroup, type Choices } from '@/components/ui/ChipGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Filters } from '@/domain/discover/filters';
import { toggled } from '@/domain/lists';
import { t } from '@/i18n';

interface IntentionFiltersProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

export function IntentionFilters({ filters, onChange }: IntentionFiltersProps) {
  return (
    <>
      <AnswerFilter
        {...CHOICES.goal}
        only={filters.onlyGoals}
        onChange={(onlyGoals) => onChange({ onlyGoals })}
      />
      <AnswerFilter
        {...CHOICES.children}
        only={filters.onlyChildren}
        onChange={(onlyChildren) => onChange({ onlyChildren })}
      />
      <ListGroup>
        <SwitchRow
          icon={BadgeCheck}
          title={t('intentions.filters.verified')}
          subtitle={t('intentions.filters.verifiedHint')}
          value={filters.onlyVerified}
          onChange={(onlyVerified) => onChange({ onlyVerified })}
        />
      </ListGroup>
    </>
  );
}

interface AnswerFilterProps<Answer> extends Choices<Answer> {
  only: Answer[];
  onChange: (only: Answer[]) => void;
}

function AnswerFilter<Answer extends string>({
  only,
  onChange,
  ...choices
}: AnswerFilterProps<Answer>) {
  return (
    <View style={styles.filter}>
      <View style={styles.caption}>
        <Text variant="bodyStrong">{choices.label}</Text>
        <Text variant="caption" tone="muted">
          {t(only.length > 0 ? 'intentions.filters.only' : 'intentions.filters.any')}
        </Text>
      </View>
      <ChipGroup {...choices} chosen={only} onPress={(answer) => onChange(toggled(only, answer))} />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: space.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
