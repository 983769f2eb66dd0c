import { Image } from 'expo-image';
import type { RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AddPhotoButton } from '@/components/chat/AddPhotoButton';
import { Attachment } from '@/components/chat/Attachment';
import { sendOnEnter } from '@/components/chat/keys';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { SendField } from '@/components/ui/SendField';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { MESSAGE_LIMIT } from '@/domain/chat/schema';
import { useComposer } from '@/hooks/chat/useComposer';
import { t } from '@/i18n';

interface ComposerProps {
  matchId: string;
  name: string | undefined;
  input: RefObject<TextInput | null>;
}

/** A longer name would wrap the placeholder on a small phone. */
const LONGEST_NAME_SHOWN = 8;

export function Composer({ matchId, name = '', input }: ComposerProps) {
  const { text, quote, photo, error, ...composer } = useComposer(matchId);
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
      <SendField
        {...sendOnEnter(send)}
        ref={input}
        maxLines={quote || photo ? 3 : 5}
        label={label}
        placeholder={name.length > LONGEST_NAME_SHOWN ? t('chat.composer.shortLabel') : label}
        limit={MESSAGE_LIMIT}
        value={text}
        onChangeText={composer.write}
        error={error}
        before={<AddPhotoButton onChoose={composer.addPhoto} />}
        send={{ label: t('chat.composer.send'), onPress: send }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm },
});
