import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

/** Shows each notice in turn. One that is closed unanswered comes back when the app next opens. */
export function CommitteeNotices() {
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const notice = useMe().user.notices.find(({ id }) => !closedIds.includes(id));
  const read = useChange('moderation.readNotice');
  if (!notice) return null;

  const { id, kind, note } = notice;
  return (
    <Sheet
      key={id}
      visible
      title={t(`moderation.notices.${kind}.title`)}
      onClose={() => setClosedIds([...closedIds, id])}
      footer={
        <Button
          label={t('moderation.notices.acknowledge')}
          loading={read.isPending}
          onPress={() => read.mutate({ id })}
        />
      }
    >
      {note ? (
        <Card>
          <Text variant="overline" tone="gold">
            {t('moderation.notices.note')}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      <Text tone="muted">{t(`moderation.notices.${kind}.message`)}</Text>
    </Sheet>
  );
}
