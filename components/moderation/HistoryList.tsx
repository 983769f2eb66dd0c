import { HistoryRow } from '@/components/moderation/HistoryRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { HistoryLine } from '@/domain/moderation/history';
import { t } from '@/i18n';

export function HistoryList({ lines }: { lines: HistoryLine[] }) {
  if (lines.length === 0) return <Text tone="muted">{t('moderation.history.none')}</Text>;
  return (
    <ListGroup role="list" aria-label={t('moderation.history.title')}>
      {lines.map((line, index) => (
        <HistoryRow key={index} line={line} />
      ))}
    </ListGroup>
  );
}
