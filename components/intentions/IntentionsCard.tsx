import Baby from 'lucide-react-native/icons/baby';
import Earth from 'lucide-react-native/icons/earth';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { answersIn } from '@/components/intentions/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Intentions } from '@/domain/intentions/intentions';
import { useAppearance } from '@/store/appearance';

const ICONS = { goal: HandHeart, children: Baby, faith: Sun, roots: Earth, height: Ruler };

export function IntentionsCard({
  intentions,
  whenBlank,
}: {
  intentions: Intentions;
  whenBlank?: ReactNode;
}) {
  const unit = useAppearance((appearance) => appearance.unit);
  const answers = answersIn(unit, intentions);
  if (answers.length === 0) return whenBlank;
  return (
    <Card style={styles.answers}>
      {answers.map(({ question, label, text }) => (
        <View key={question} accessible style={styles.answer}>
          <Icon icon={ICONS[question]} size={20} tone="accent" />
          <View style={styles.words}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text>{text}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // One to a line on a phone, and side by side in the console.
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexBasis: 320,
    flexShrink: 1,
  },
  words: { flex: 1 },
});
