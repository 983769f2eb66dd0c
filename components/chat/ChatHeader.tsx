import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import User from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dateOf, nameOn } from '@/components/chat/wording';
import { Avatar } from '@/components/media/Avatar';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { ShareDateSheet } from '@/components/shareDate/ShareDateSheet';
import { Header } from '@/components/ui/Header';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, space } from '@/constants/theme';
import { partnerIn } from '@/domain/chat/match';
import type { Match } from '@/domain/chat/records';
import type { Card } from '@/domain/member/card';
import { leaveChat, useUnmatch } from '@/hooks/chat/useUnmatch';
import type { NamedMember } from '@/hooks/safety/block';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

interface ChatHeaderProps {
  match: Match;
  card: Card | null | undefined;
  isCardLoading: boolean;
  now: number;
  onReport: (member: NamedMember) => void;
}

const FULL_MONTH_FROM = 390;

export function ChatHeader({ match, card, isCardLoading, now, onReport }: ChatHeaderProps) {
  const id = partnerIn(match, useMe().id);
  const name = nameOn(card);
  const member = { id, firstName: name };
  const month = useWindowDimensions().width < FULL_MONTH_FROM ? 'MMM' : 'MMMM';
  const unmatch = useUnmatch(match.id, name);
  const openProfile = () => router.push(`/member/${id}`);
  const [sharing, setSharing] = useState(false);
  const shareDate = {
    title: t('shareDate.title'),
    subtitle: t('shareDate.hint'),
    icon: CalendarHeart,
    onPress: () => setSharing(true),
  };

  const menu = (
    <SafetyButton
      member={member}
      onReport={() => onReport(member)}
      onBlocked={leaveChat}
      actions={[
        { title: t('chat.viewProfile'), icon: User, onPress: openProfile },
        ...(card ? [shareDate] : []),
        {
          title: t('chat.unmatch.action'),
          subtitle: t('chat.unmatch.hint'),
          icon: HeartOff,
          onPress: unmatch,
        },
      ]}
    />
  );

  return (
    <Header back="/matches" actions={menu}>
      <Touchable
        role="link"
        accessibilityHint={t('chat.viewProfile')}
        onPress={openProfile}
        style={styles.person}
      >
        <Avatar photo={card?.photos[0]} size={layout.touchTarget} />
        <View style={styles.words}>
          {isCardLoading ? (
            <Skeleton width={72} height={14} style={styles.loading} />
          ) : (
            <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
          )}
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {t('chat.matchedOn', { date: dateOf(match.createdAt, now, month) })}
          </Text>
        </View>
      </Touchable>
      {card && <ShareDateSheet card={card} visible={sharing} onClose={() => setSharing(false)} />}
    </Header>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.lg },
  words: { flex: 1 },
  loading: { marginVertical: space.xs },
});
