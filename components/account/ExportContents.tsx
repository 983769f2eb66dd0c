import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Question } from '@/components/ui/Question';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const PARTS = [
  ['profile', UserRound],
  ['words', MessageCircle],
  ['activity', Heart],
] as const;

export function ExportContents() {
  return (
    <>
      <Question title={t('account.export.heading')} hint={t('account.export.intro')} />
      <ListGroup>
        {PARTS.map(([part, icon]) => (
          <ListRow
            key={part}
            icon={icon}
            title={t(`account.export.holds.${part}.title`)}
            subtitle={t(`account.export.holds.${part}.subtitle`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="muted">
        {t('account.export.leavesOut')}
      </Text>
    </>
  );
}
