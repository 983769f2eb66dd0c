import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

/** The committee's words to the signed-in person, if it left any. */
export function CommitteeNote({ aboutSelfie }: { aboutSelfie?: boolean }) {
  const { user } = useMe();
  const note = aboutSelfie ? user.selfie?.refusal : user.note;
  if (!note) return null;
  return (
    <Card>
      <Text variant="overline" tone="gold">
        {t('status.note')}
      </Text>
      <Text selectable>{note}</Text>
    </Card>
  );
}
