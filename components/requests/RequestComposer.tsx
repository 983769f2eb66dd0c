import { useIsFocused } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/media/Avatar';
import { PromptPicker } from '@/components/requests/PromptPicker';
import { QuotedPrompt } from '@/components/requests/QuotedPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { REQUEST_LIMIT } from '@/domain/requests/schema';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { useRequestForm, type Recipient } from '@/hooks/requests/useRequestForm';
import { useAllowance } from '@/hooks/session/useAllowance';
import { useLingering } from '@/hooks/ui/useLingering';
import { t } from '@/i18n';

interface RequestComposerProps {
  /** Null while it is closed. */
  to: Recipient | null;
  onClose: () => void;
  onSent?: () => void;
}

/** Writes a direct message. It steps aside for the paywall, and comes back with its text. */
export function RequestComposer(props: RequestComposerProps) {
  const recipient = useLingering(props.to);
  if (!recipient) return null;
  const key = `${recipient.card.id} ${recipient.prompt}`;
  return <Composer key={key} {...props} recipient={recipient} />;
}

function Composer(props: RequestComposerProps & { recipient: Recipient }) {
  const { to, recipient, onClose, onSent } = props;
  const { firstName: name, age, photos, prompts } = recipient.card;
  const focused = useIsFocused();
  const incognito = useIncognito();
  const form = useRequestForm(recipient, () => {
    onClose();
    onSent?.();
  });
  const quote = prompts.find(({ q }) => q === form.prompt);

  return (
    <Sheet
      visible={to !== null && focused}
      onClose={onClose}
      title={t('requests.composer.title')}
      footer={
        <>
          <Button
            icon={Star}
            label={t('requests.composer.send')}
            loading={form.isPending}
            onPress={form.send}
          />
          <MessagesLeft />
        </>
      }
    >
      <ListRow
        leading={<Avatar photo={photos[0]} />}
        title={t('member.nameAndAge', { name, age })}
        subtitle={t('requests.composer.rule')}
        style={styles.recipient}
      />
      {incognito.on && (
        <Banner icon={VenetianMask} message={t('requests.composer.incognito', { name })} />
      )}
      {quote && <QuotedPrompt quote={quote} />}
      <TextField
        multiline
        hideLabel
        label={t('requests.composer.label')}
        placeholder={t('requests.composer.placeholder')}
        limit={REQUEST_LIMIT}
        maxLines={6}
        value={form.text}
        error={form.error}
        onChangeText={form.setText}
      />
      <PromptPicker prompts={prompts} value={form.prompt} onChange={form.setPrompt} />
    </Sheet>
  );
}

function MessagesLeft() {
  const { left } = useAllowance('dmsUsed');
  if (left === undefined) return null;
  return (
    <Text variant="caption" tone={left === 0 ? 'gold' : 'muted'} align="center">
      {left === null
        ? t('requests.composer.unlimited')
        : t('requests.composer.left', { count: left })}
    </Text>
  );
}

const styles = StyleSheet.create({
  recipient: { paddingVertical: 0 },
});
