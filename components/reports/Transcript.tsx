import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/console/PhotoGrid';
import { dotted } from '@/components/console/wording';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { radius, space } from '@/constants/theme';
import type { SignedPhoto } from '@/domain/photos';
import type { OpenReport } from '@/hooks/reports/useCase';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

const SHOWN_AT_FIRST = 8;

/** The reported member's messages are on the left, and the reporter's on the right. */
export function Transcript({ report, photos }: { report: OpenReport; photos: SignedPhoto[] }) {
  const styles = useStyles();
  const { messages } = report.evidence;
  const [folded, setFolded] = useState(Math.max(0, messages.length - SHOWN_AT_FIRST));
  return (
    <>
      <Text variant="overline" tone="muted">
        {t('reports.messages', { count: messages.length })}
      </Text>
      {folded > 0 && (
        <TextButton label={t('reports.earlier', { count: folded })} onPress={() => setFolded(0)} />
      )}
      {messages.slice(folded).map(({ id, fromId, text, photoKey, sentAt }) => {
        const byReporter = fromId === report.reporterId;
        const name = byReporter ? report.reporterName : report.targetName;
        return (
          <View
            key={id}
            style={[
              styles.message,
              byReporter && styles.reply,
              photoKey !== null && styles.withPhoto,
            ]}
          >
            <Text variant="small" tone="muted">
              {dotted(name, moment(sentAt).format('MMM D, LT'))}
            </Text>
            {photoKey && (
              <PhotoGrid
                columns={1}
                name={name}
                photos={photos.filter(({ key }) => key === photoKey)}
              />
            )}
            {text ? <Text selectable>{text}</Text> : null}
          </View>
        );
      })}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  message: {
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  reply: { alignSelf: 'flex-end', backgroundColor: colors.accentTint },
  withPhoto: { width: 220, gap: space.sm },
}));
