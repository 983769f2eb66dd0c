import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteSheet } from '@/components/console/NoteSheet';
import type { ChangeProps } from '@/components/profile/ChangesDetail';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call } from '@/services/api';

const READY_MADE = {
  photo: ['unclear', 'someoneElse', 'unsuitable'],
  name: ['notAName'],
  birthdate: ['tooDifferent'],
} as const;

export function ChangeDecision({ member, change: { kind, value } }: ChangeProps) {
  const [refusing, setRefusing] = useState(false);
  const approval = useChange('profile.approveChange');
  const subject = { memberId: member.id, kind, value };
  return (
    <View style={styles.buttons}>
      <Button
        variant="danger"
        size="small"
        label={t('profile.review.refuse')}
        onPress={() => setRefusing(true)}
      />
      <Button
        size="small"
        icon={Check}
        label={t('profile.review.approve')}
        loading={approval.isPending || approval.isSuccess}
        onPress={() => approval.mutate(subject)}
      />
      <NoteSheet
        destructive
        visible={refusing}
        onClose={() => setRefusing(false)}
        title={t('profile.review.refuseTitle')}
        message={t('profile.review.reasonHint', { name: member.firstName })}
        draftId={`${member.id}.${value}`}
        readyMade={READY_MADE[kind].map((name) => ({
          label: t(`profile.review.reasons.${name}.label`),
          text: t(`profile.review.reasons.${name}.text`),
        }))}
        confirmLabel={t('profile.review.refuse')}
        onSend={(reason) => call('profile.refuseChange', { ...subject, reason })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.sm,
  },
});
