import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function StatusTimeline() {
  const { submittedAt, decidedAt } = useMe().user;
  return (
    <Card style={styles.timeline}>
      <Done title={t('status.timeline.submitted')} at={submittedAt} />
      {decidedAt === null ? (
        <>
          <ListRow
            leading={<IconTile round icon={Eye} />}
            title={t('status.timeline.committee')}
            subtitle={t('status.timeline.inOrder')}
          />
          <ListRow
            leading={<IconTile round icon={DoorOpen} tone="neutral" />}
            title={t('status.timeline.decision')}
            subtitle={t('status.timeline.howYouHear')}
          />
        </>
      ) : (
        <>
          <Done title={t('status.timeline.read')} at={decidedAt} />
          <ListRow
            leading={<IconTile round icon={Pencil} />}
            title={t('status.timeline.yourTurn')}
            subtitle={t('status.timeline.resubmit')}
          />
        </>
      )}
    </Card>
  );
}

function Done({ title, at }: { title: string; at: number | null }) {
  return (
    <ListRow
      leading={<IconTile round icon={Check} tone="primary" />}
      title={title}
      subtitle={moment(at).format('LL')}
    />
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0, paddingVertical: space.xs, paddingHorizontal: 14 },
});
