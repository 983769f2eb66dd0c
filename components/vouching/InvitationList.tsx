import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { dayOf, InvitationCard } from '@/components/vouching/InvitationCard';
import { space } from '@/constants/theme';
import { INVITATIONS_A_MONTH } from '@/domain/vouching/invitation';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';
import type { ReplyOf } from '@/services/api';

export function InvitationList({ month, left, items }: ReplyOf<'vouching.mine'>) {
  const now = useNow();
  const expired = items.filter(({ expiresAt }) => expiresAt <= now);
  const renewal = { limit: INVITATIONS_A_MONTH, date: dayOf(moment(month).add(1, 'month')) };
  return (
    <>
      <Card style={styles.allowance}>
        <View style={styles.words}>
          <Text variant="bodyStrong">{t('vouching.left', { count: left })}</Text>
          <Text variant="caption" tone="muted">
            {t('vouching.renewal', renewal)}
          </Text>
        </View>
        {Array.from({ length: INVITATIONS_A_MONTH }, (_, index) => (
          <IconTile
            key={index}
            icon={Ticket}
            size={32}
            tone={index < left ? 'primary' : 'neutral'}
          />
        ))}
      </Card>
      {items.map(
        (item) => now < item.expiresAt && <InvitationCard key={item.code} invitation={item} />,
      )}
      {expired.length > 0 && (
        <ListGroup>
          {expired.map(({ code, forName, expiresAt }) => (
            <ListRow
              key={code}
              icon={TicketX}
              title={t('vouching.for', { name: forName })}
              subtitle={t('vouching.expired', { date: dayOf(expiresAt) })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  allowance: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
