import Download from 'lucide-react-native/icons/download';
import { ExportContents } from '@/components/account/ExportContents';
import { ExportReady } from '@/components/account/ExportReady';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { messageOf } from '@/domain/errors';
import { useExport } from '@/hooks/account/useExport';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { SAVE_LABEL } from '@/services/account/archiveFile';

export function ExportScreen() {
  const { start, archive, error, progress } = useExport();
  const working = progress !== null;

  const footer = archive ? (
    <Button icon={Download} label={t(SAVE_LABEL)} onPress={() => archive.save().catch(showError)} />
  ) : (
    <>
      {working && <ProgressBar label={t('account.export.working')} value={progress} />}
      {error && <FieldError message={messageOf(error)} />}
      <Button
        label={t(error ? 'common.retry' : `account.export.${working ? 'working' : 'start'}`)}
        loading={working}
        onPress={start}
      />
    </>
  );

  return (
    <Screen
      scroll={!archive}
      header={<Header title={t('account.export.title')} back="/" />}
      footer={footer}
    >
      {archive ? <ExportReady archive={archive} onRetry={start} /> : <ExportContents />}
    </Screen>
  );
}
