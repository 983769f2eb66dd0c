import { Divider } from 'react-native-paper';
import { HistoryList } from '@/components/moderation/HistoryList';
import { Changes } from '@/components/review/Changes';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { fromEarlierAccount } from '@/domain/moderation/history';
import type { Applicant } from '@/hooks/review/useQueue';
import { t } from '@/i18n';

/** What came before this application: earlier accounts, and the turn that was sent back. */
export function Background({
  applicant: { history, previous, content },
}: {
  applicant: Applicant;
}) {
  return (
    <>
      {history.length > 0 && <HistoryList lines={history.map(fromEarlierAccount).reverse()} />}
      {previous && (
        <Card>
          <Text variant="overline" tone="gold">
            {t('review.earlierNote')}
          </Text>
          <Text>{previous.note}</Text>
          <Divider bold />
          <Text variant="overline" tone="accent">
            {t('review.changes.title')}
          </Text>
          <Changes before={previous.content} after={content} />
        </Card>
      )}
    </>
  );
}
