import Flag from 'lucide-react-native/icons/flag';
import moment from 'moment';
import { View } from 'react-native';
import { dotted } from '@/components/console/wording';
import { Transcript } from '@/components/reports/Transcript';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { SignedPhoto } from '@/domain/photos';
import type { OpenReport } from '@/hooks/reports/useCase';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

export function ReportCard({ report, photos }: { report: OpenReport; photos: SignedPhoto[] }) {
  const styles = useStyles();
  const { post, messages } = report.evidence;
  const from = t('reports.from', { name: report.reporterName });
  return (
    <Card role="article" aria-label={from} style={styles.card}>
      <ListRow
        leading={<IconTile icon={Flag} tone="danger" />}
        title={t(`safety.reasons.${report.reason}`)}
        subtitle={dotted(from, moment(report.createdAt).format('lll'))}
        style={styles.heading}
      />
      {report.text ? <Text selectable>{report.text}</Text> : null}
      {post && (
        <View style={styles.evidence}>
          <Text variant="overline" tone="muted">
            {t(post.nameless ? 'reports.namelessPost' : 'reports.post')}
          </Text>
          {post.title ? <Text variant="heading">{post.title}</Text> : null}
          <Text selectable>{post.body}</Text>
        </View>
      )}
      {messages.length > 0 && (
        <View style={styles.evidence}>
          <Transcript report={report} photos={photos} />
        </View>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.md },
  heading: { minHeight: 0, paddingVertical: 0 },
  evidence: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceAlt,
  },
}));
