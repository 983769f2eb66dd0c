import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteSheet } from '@/components/console/NoteSheet';
import type { SelfieCase } from '@/components/selfie/SelfieDetail';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import { PAUSE_BEFORE_DECIDING } from '@/hooks/review/useDecision';
import { useChange } from '@/hooks/server/useChange';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/i18n';
import { call } from '@/services/api';

const READY_MADE = (['pose', 'unclear', 'mismatch'] as const).map((reason) => ({
  label: t(`selfie.review.reasons.${reason}.label`),
  text: t(`selfie.review.reasons.${reason}.text`),
}));

export function SelfieDecision({ person }: { person: SelfieCase }) {
  const name = person.firstName;
  const subject = { userId: person.id, key: person.selfie.key };
  const photoKeys = person.photos.map(({ key }) => key);
  const [refusing, setRefusing] = useState(false);
  const approval = useChange('selfie.approve', {
    refreshes: ['moderation.search'],
    onSuccess: () => toast(t('selfie.review.approved', { name }), { tone: 'success' }),
  });
  const isSending = approval.isPending || approval.isSuccess;
  // Neither a double press nor a photo that has only just appeared can be approved unseen.
  const hasLooked = useSettled(photoKeys.join(), PAUSE_BEFORE_DECIDING) === photoKeys.join();
  const width = useIsWide() ? styles.roomy : styles.stretch;

  const refuse = () => setRefusing(true);
  function approve() {
    if (hasLooked && !isSending) approval.mutate({ ...subject, photoKeys });
  }
  useHotkeys({ v: approve, r: refuse });

  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        label={t('selfie.review.refuse')}
        shortcut="R"
        onPress={refuse}
        style={width}
      />
      <Button
        icon={BadgeCheck}
        label={t('selfie.review.approve')}
        shortcut="V"
        disabled={!hasLooked}
        loading={isSending}
        onPress={approve}
        style={width}
      />
      <NoteSheet
        visible={refusing}
        onClose={() => setRefusing(false)}
        title={t('selfie.review.refuseTitle')}
        message={t('selfie.review.reasonHint', { name })}
        draftId={subject.key}
        readyMade={READY_MADE}
        confirmLabel={t('selfie.review.refuse')}
        onSend={(reason) => call('selfie.refuse', { ...subject, reason })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  roomy: { minWidth: 190 },
  stretch: { flexGrow: 1 },
});
