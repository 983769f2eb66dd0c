import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { StepRow } from '@/components/strength/StepRow';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { isStep } from '@/domain/application/steps';
import { strengthOf, type StrengthStep } from '@/domain/profile/strength';
import { useMe } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

export function StrengthMeter() {
  const { user } = useMe();
  const { data: profile } = useMyProfile();
  const [showingAll, setShowingAll] = useState(false);
  if (!profile) return null;

  const { steps, next, percent } = strengthOf(user, profile);
  const who = user.status === 'accepted' ? 'member' : 'applicant';
  const title = t(`strength.${who}.${next ? 'title' : 'complete'}`);

  function open({ name }: StrengthStep) {
    setShowingAll(false);
    if (!isStep(name)) router.push(`/${name}`);
    else router.push(who === 'member' ? `/edit/${name}` : `/application/${name}`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text aria-hidden variant="heading" tone="accent">
          {t('strength.percent', { percent })}
        </Text>
      </View>
      <ProgressBar label={title} value={percent / 100} style={styles.bar} />
      {next && <StepRow step={next} onOpen={open} />}
      {next && <Divider bold />}
      <TextButton label={t('strength.seeAll')} onPress={() => setShowingAll(true)} />
      <Sheet visible={showingAll} title={title} onClose={() => setShowingAll(false)}>
        <Text tone="muted">{t(`strength.${who}.note`)}</Text>
        <ListGroup>
          {steps.map((step) => (
            <StepRow key={step.name} step={step} onOpen={open} />
          ))}
        </ListGroup>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md, paddingBottom: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  bar: { marginTop: space.sm, marginBottom: space.xs },
});
