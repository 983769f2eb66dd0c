import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { toast } from '@/components/ui/toast';
import { radius, space } from '@/constants/theme';
import { spellCode } from '@/domain/vouching/code';
import type { OwnInvitation } from '@/domain/vouching/invitation';
import { t } from '@/i18n';
import { shareText } from '@/services/share';

export const dayOf = (time: moment.MomentInput) => moment(time).format('MMMM D');

export function InvitationCard({ invitation }: { invitation: OwnInvitation }) {
  const name = invitation.forName;
  const [code, date] = [spellCode(invitation.code), dayOf(invitation.expiresAt)];

  const tellCopied = (copied: boolean) =>
    copied
      ? toast(t('vouching.copied', { name }), { tone: 'success' })
      : toast(t('vouching.notCopied'), { tone: 'danger' });
  const copy = () => setStringAsync(code).then(tellCopied);
  const share = () =>
    shareText(t('vouching.shared', { name, code, date })).then(
      ({ copied }) => copied && tellCopied(true),
      () => tellCopied(false),
    );

  return (
    <ThemeScope name="plum">
      <Card role="group" aria-label={t('vouching.for', { name })} style={styles.card}>
        <View style={styles.row}>
          <Text variant="heading" style={styles.name}>
            {t('vouching.for', { name })}
          </Text>
          <Logo size={28} />
        </View>
        <Text
          selectable
          variant="button"
          tone="gold"
          maxFontSizeMultiplier={1.2}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="caption" tone="muted">
          {t('vouching.until', { date })}
        </Text>
        <View style={[styles.row, styles.buttons]}>
          <Button
            size="small"
            variant="secondary"
            icon={Copy}
            label={t('vouching.copy')}
            onPress={copy}
            style={styles.button}
          />
          <Button
            size="small"
            icon={Share}
            label={t('vouching.share')}
            onPress={share}
            style={styles.button}
          />
        </View>
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 20, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  name: { flex: 1 },
  code: { fontSize: 28, lineHeight: 38, letterSpacing: 3 },
  buttons: { flexWrap: 'wrap', marginTop: space.md },
  button: { flexGrow: 1 },
});
