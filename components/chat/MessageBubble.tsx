import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import { BubblePhoto } from '@/components/chat/BubblePhoto';
import { cornersOf } from '@/components/chat/corners';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { ReceiptLine } from '@/components/chat/ReceiptLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { Bubble, BubbleRow } from '@/domain/chat/rows';
import type { PhotoRef } from '@/domain/photos';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface MessageBubbleProps {
  row: BubbleRow;
  name: string;
  now: number;
  onChoose: (bubble: Bubble) => void;
  onView: (photo: PhotoRef) => void;
}

/** Every message lays the rows out anew, and only those that came out different are drawn again. */
export const MessageBubble = memo(BubbleView, (was, is) => replaceEqualDeep(was, is) === was);

function BubbleView({ row, name, now, onChoose, onView }: MessageBubbleProps) {
  const styles = useStyles();
  const { id, mine, text, quote, photo, covered, receipt, startsGroup, endsGroup } = row;
  const choose = () => onChoose(row);
  const spoken = (words: string) =>
    t(mine ? 'chat.spoken.mine' : 'chat.spoken.theirs', { name, text: words });

  return (
    <View style={[styles.row, mine && styles.myRow, (endsGroup || receipt) && styles.apart]}>
      {photo && (
        <BubblePhoto
          messageId={id}
          photo={photo}
          covered={covered}
          label={spoken(t('chat.photo'))}
          onView={onView}
          style={cornersOf(mine, startsGroup)}
        />
      )}
      {(text !== '' || quote) && (
        <Touchable
          aria-label={spoken(quote ? t('chat.spoken.quoting', { answer: quote.a, text }) : text)}
          onPress={choose}
          onLongPress={choose}
          style={[styles.bubble, mine && styles.mine, cornersOf(mine, startsGroup && !photo)]}
        >
          {quote && <QuotedPrompt quote={quote} onPrimary={mine} style={styles.quote} />}
          <Text tone={mine ? 'onPrimary' : 'default'}>{text}</Text>
        </Touchable>
      )}
      {receipt && <ReceiptLine receipt={receipt} now={now} onMend={choose} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', gap: 2, paddingBottom: 2, paddingHorizontal: space.lg },
  myRow: { alignItems: 'flex-end' },
  // The gap is below, so that a row keeps its height when earlier ones load above it.
  apart: { paddingBottom: space.sm },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mine: { borderColor: colors.primary, backgroundColor: colors.primary },
  quote: { marginTop: space.xs, marginBottom: space.sm },
}));
