import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/components/console/wording';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { HistoryLine } from '@/domain/moderation/history';
import { useIsWide } from '@/hooks/console/useIsWide';
import type { Tint } from '@/hooks/ui/useTint';
import { t } from '@/i18n';

const MARKS: Partial<Record<HistoryLine['event'], [LucideIcon, Tint]>> = {
  applied: [Inbox, 'neutral'],
  application_accepted: [Check, 'accent'],
  application_changes_requested: [PenLine, 'gold'],
  application_rejected: [X, 'danger'],
  change_approved: [Check, 'accent'],
  change_refused: [X, 'gold'],
  selfie_verified: [Check, 'accent'],
  selfie_refused: [X, 'gold'],
  reported: [Flag, 'gold'],
  report_dismissed: [Flag, 'neutral'],
  report_upheld: [Flag, 'danger'],
  member_warned: [TriangleAlert, 'gold'],
  member_removed: [UserX, 'danger'],
  photo_taken_down: [X, 'danger'],
  post_taken_down: [X, 'danger'],
  earlier_rejected: [X, 'danger'],
  earlier_removed: [UserX, 'danger'],
  earlier_reported: [Flag, 'gold'],
  role_granted: [KeyRound, 'accent'],
  role_revoked: [KeyRound, 'neutral'],
  ad_saved: [Megaphone, 'accent'],
  ad_deleted: [Megaphone, 'neutral'],
};

/** `about` names the person, where a list is of more than one. */
export function HistoryRow({ line, about }: { line: HistoryLine; about?: string | null }) {
  const wide = useIsWide();
  const [icon, tone] = MARKS[line.event] ?? [ScrollText, 'neutral'];
  const by = line.actorName && t('moderation.history.by', { name: line.actorName });
  return (
    <View role="listitem" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.words}>
        <View style={wide && styles.across}>
          <Text variant="bodyStrong" style={styles.title}>
            {dotted(t(`moderation.events.${line.event}`), about)}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(moment(line.at).format('lll'), by)}
          </Text>
        </View>
        {line.note ? <Text selectable>{line.note}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  across: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.lg,
  },
  title: { flexShrink: 1 },
});
