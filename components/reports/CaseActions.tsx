import { StyleSheet, View } from 'react-native';
import { SanctionSheet } from '@/components/reports/SanctionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { Outcome } from '@/domain/safety/report';
import { useIsWide } from '@/hooks/console/useIsWide';
import type { CaseFile, CaseRow } from '@/hooks/reports/useCase';
import { useCaseDecision } from '@/hooks/reports/useCaseDecision';
import { useMe } from '@/hooks/session/useMe';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { t } from '@/i18n';

interface CaseActionsProps {
  row: CaseRow;
  file: CaseFile;
}

const DISMISS = { key: 'd', name: 'dismiss', outcome: 'dismiss' } as const;
const FOR_A_MEMBER = [
  DISMISS,
  { key: 'w', name: 'warn', outcome: 'warn' },
  { key: 't', name: 'takeDown', outcome: 'takeDown' },
  { key: 'r', name: 'remove', outcome: 'remove' },
] as const;
const FOR_SOMEONE_GONE = [DISMISS, { key: 'u', name: 'uphold', outcome: 'remove' }] as const;

export function CaseActions(props: CaseActionsProps) {
  const { id } = useMe();
  const isReporter = props.file.reports.some(({ reporterId }) => reporterId === id);
  return isReporter ? <Banner message={t('errors.ownReport')} /> : <Choices {...props} />;
}

function Choices({ row, file }: CaseActionsProps) {
  const wide = useIsWide();
  const { begun, begin, cancel, dismiss } = useCaseDecision(row, file.reports);
  const choices = file.standing === 'member' ? FOR_A_MEMBER : FOR_SOMEONE_GONE;
  const choose = (outcome: Outcome) => () => (outcome === 'dismiss' ? dismiss() : begin(outcome));
  useHotkeys(Object.fromEntries(choices.map(({ key, outcome }) => [key, choose(outcome)])));

  return (
    <View style={styles.bar}>
      {choices.map(({ key, name, outcome }) => (
        <Button
          key={key}
          label={t(`reports.${name}.action`)}
          variant={outcome === 'remove' ? 'danger' : 'secondary'}
          onPress={choose(outcome)}
          size={wide ? 'regular' : 'small'}
          shortcut={wide ? key.toUpperCase() : undefined}
          style={wide ? styles.quarter : styles.half}
        />
      ))}
      <SanctionSheet begun={begun} name={row.firstName} file={file} onClose={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  quarter: { flexGrow: 1 },
  half: { flexGrow: 1, flexBasis: '45%' },
});
