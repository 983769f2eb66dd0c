import settings from '@settings';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { t } from '@/i18n';

const { name, email } = settings.operator;

export function Contact({ title = t('settings.writeTo', { name }) }: { title?: string }) {
  const write = () =>
    openURL(`mailto:${email}`).catch(() => toast(t('settings.noMail', { email })));
  return (
    <ListGroup>
      <ListRow role="link" icon={Mail} title={title} subtitle={email} onPress={write} />
    </ListGroup>
  );
}
