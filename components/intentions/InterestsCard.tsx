import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interestName } from '@/components/intentions/wording';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import type { Interest } from '@/domain/intentions/interests';
import { t } from '@/i18n';

interface InterestsCardProps {
  interests: Interest[];
  /** Those that the viewer has too. */
  shared?: Interest[];
  whenBlank?: ReactNode;
}

const SHARED_LOOK = { tone: 'gold', icon: Sparkles } as const;

export function InterestsCard({ interests, shared = [], whenBlank }: InterestsCardProps) {
  if (interests.length === 0) return whenBlank;
  return (
    <Card role="list" aria-label={t('intentions.interests.title')} style={styles.pills}>
      {interests.map((interest) => (
        <View key={interest} role="listitem">
          <Pill label={interestName(interest)} {...(shared.includes(interest) && SHARED_LOOK)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap' },
});
