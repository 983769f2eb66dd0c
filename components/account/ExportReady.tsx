import FileArchive from 'lucide-react-native/icons/file-archive';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/i18n';
import type { Archive } from '@/services/account/archive';

const megabytes = (bytes: number) => Math.ceil(bytes / 100_000) / 10;

export function ExportReady({ archive, onRetry }: { archive: Archive; onRetry: () => void }) {
  const { bytes, photos, missingPhotos } = archive;
  return (
    <>
      <EmptyState
        icon={FileArchive}
        title={t('account.export.ready')}
        message={t('account.export.readyHint')}
      >
        <View>
          <Pill label={t('account.export.contents', { size: megabytes(bytes), count: photos })} />
        </View>
      </EmptyState>
      {missingPhotos > 0 && (
        <Banner
          message={t('account.export.missing', { count: missingPhotos })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}
