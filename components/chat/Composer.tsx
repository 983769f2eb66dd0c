import { Image } from 'expo-image';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AddPhotoButton } from '@/components/chat/AddPhotoButton';
import { Attachment } from '@/components/chat/Attachment';
import { sendOnEnter } from '@/components/chat/keys';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radius, space } from '@/constants/theme';
import { MESSAGE_LIMIT } from '@/domain/chat/schema';
import { cleanParagraphs, lengthOf } from '@/domain/text';
import { useComposer } from '@/hooks/chat/useComposer';
import { t } from '@/i18n';

interface ComposerProps {
  matchId: string;
  name: string | undefined;
  input: RefObject<TextInput | null>;
}

const COUNTED_FROM = 0.9 * MESSAGE_LIMIT;
/** A longer name would wrap the placeholder on a small phone. */
const LONGEST_NAME_SHOWN = 8;

export function Composer({ matchId, name = '', input }: ComposerProps) {
  const { text, quote, photo, error, ...composer } = useComposer(matchId);
  const length = lengthOf(cleanParagraphs(text));
  const label = t('chat.composer.label', { name }).trim();
  const send = () => {
    composer.send();
    if (!photo) input.current?.focus();
  };

  return (
    <>
      {quote && (
        <Attachment removeLabel={t('chat.composer.removeQuote')} onRemove={composer.removeQuote}>
          <QuotedPrompt quote={quote} numberOfLines={photo ? 1 : 2} style={styles.fill} />
        </Attachment>
      )}
      {photo && (
        <Attachment removeLabel={t('chat.composer.removePhoto')} onRemove={composer.removePhoto}>
          <Image source={photo.uri} accessibilityLabel="" style={styles.thumbnail} />
          <Text variant="captionStrong" style={styles.fill}>
            {t('chat.composer.photoReady')}
          </Text>
        </Attachment>
      )}
      <FieldError message={error} />
      {length >= COUNTED_FROM && (
        <Text variant="caption" align="right" tone={length > MESSAGE_LIMIT ? 'danger' : 'muted'}>
          {t('ui.counter', { length, max: MESSAGE_LIMIT })}
        </Text>
      )}
      <View style={styles.row}>
        <AddPhotoButton onChoose={composer.addPhoto} />
        <TextField
          {...sendOnEnter(send)}
          ref={input}
          hideLabel
          multiline
          minLines={1}
          maxLines={quote || photo ? 3 : 5}
          label={label}
          placeholder={name.length > LONGEST_NAME_SHOWN ? t('chat.composer.shortLabel') : label}
          value={text}
          onChangeText={composer.write}
          style={styles.field}
        />
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={t('chat.composer.send')}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The buttons are centered on the field's last line.
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingBottom: space.xs },
  field: { flex: 1, marginBottom: -space.xs },
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
});
