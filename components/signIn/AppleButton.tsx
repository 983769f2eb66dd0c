import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';

export function AppleButton(props: { loading: boolean; onPress: () => void }) {
  return <Button variant="white" label={t('signIn.welcome.apple')} {...props} />;
}
