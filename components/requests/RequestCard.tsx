import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { whenOf } from '@/components/chat/wording';
import { Avatar } from '@/components/media/Avatar';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { RequestAnswers } from '@/components/requests/RequestAnswers';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { ReceivedRequest } from '@/hooks/requests/useRequests';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

interface RequestCardProps {
  request: ReceivedRequest;
  onReport: () => void;
}

export function RequestCard({
  request: { sender, quote, text, sentAt },
  onReport,
}: RequestCardProps) {
  const name = sender.firstName;
  const when = whenOf(sentAt, useNow());
  return (
    <Card role="group" aria-label={t('requests.from', { name })} style={styles.card}>
      <View style={styles.top}>
        <ListRow
          aria-label={t('member.openProfile', { name })}
          leading={<Avatar photo={sender.photos[0]} />}
          title={t('member.nameAndAge', { name, age: sender.age })}
          subtitle={`${sender.job} · ${when}`}
          chevron={false}
          onPress={() => router.push(`/member/${sender.id}`)}
          style={styles.sender}
        />
        <SafetyButton member={sender} variant="plain" onReport={onReport} />
      </View>
      {quote && <QuotedPrompt quote={quote} />}
      <Text selectable>{text}</Text>
      <RequestAnswers sender={sender} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginBottom: space.md },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  sender: { flex: 1, paddingVertical: 0 },
});
