import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BackupContents from '../../components/backup/BackupContents';
import ImportPreviewSheet from '../../components/backup/ImportPreviewSheet';
import ActionButton from '../../components/common/ActionButton';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import NoticeBanner from '../../components/common/NoticeBanner';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import ThemedIcon from '../../components/common/ThemedIcon';
import ThemedText from '../../components/common/ThemedText';
import { useAppDispatch } from '../../components/hooks/storeHooks';
import { useSaveChange } from '../../components/hooks/useSaveChange';
import { useSnackbar } from '../../components/hooks/useSnackbar';
import type { StackScreenProps } from '../../config/routes';
import { MAX_BACKUP_MEGABYTES, type Backup } from '../../domain/backup/backupFile';
import { useServices } from '../../platform/ServicesContext';
import {
  exportBackup,
  importBackup,
  pickBackup,
  type PickedBackup,
} from '../../tasks/backup/transferBackup';
import { runBackgroundCycle } from '../../tasks/runBackgroundCycle';
import { space } from '../../theme';

export default function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const showSnackbar = useSnackbar();
  const [pendingAction, setPendingAction] = useState<'export' | 'import' | null>(null);
  const [pickedFile, setPickedFile] = useState<PickedBackup | null>(null);
  const closeSheet = (): void => setPickedFile(null);

  async function shareFile(): Promise<void> {
    setPendingAction('export');
    await dispatch(exportBackup()).catch(error => {
      logger.logError('exportBackup failed', error);
      showSnackbar({ text: t('backup.exportFailed'), isError: true });
    });
    setPendingAction(null);
  }

  async function chooseFile(): Promise<void> {
    closeSheet();
    setPendingAction('import');
    setPickedFile(await dispatch(pickBackup()));
    setPendingAction(null);
  }

  async function confirmImport(backup: Backup): Promise<void> {
    if (await saveChange(importBackup(backup))) {
      closeSheet();
      showSnackbar({ text: t('backup.imported') });
      // The imported holdings and alerts have no prices yet.
      await dispatch(runBackgroundCycle('manual'));
    }
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={t('backup.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Card variant="headline" style={styles.intro}>
          <ThemedIcon icon={DatabaseBackup} color="accent" size={28} />
          <ThemedText role="heading" variant="titleMedium">
            {t('backup.introTitle')}
          </ThemedText>
          <ThemedText color="textSecondary" style={styles.introMessage}>
            {t('backup.introMessage')}
          </ThemedText>
          <ActionButton
            icon={Share2}
            label={t('backup.export')}
            isBusy={pendingAction === 'export'}
            onPress={shareFile}
          />
          <ActionButton
            icon={Download}
            label={t('backup.import')}
            variant="outlined"
            isBusy={pendingAction === 'import'}
            onPress={chooseFile}
          />
        </Card>
        <NoticeBanner icon={LockOpen} tone="neutral" message={t('backup.unencrypted')} />
        <BackupContents />
      </ScreenScrollView>
      {pickedFile?.status === 'valid' && (
        <ImportPreviewSheet
          exportedAt={pickedFile.backup.exportedAt}
          preview={pickedFile.preview}
          onConfirm={() => confirmImport(pickedFile.backup)}
          onCancel={closeSheet}
        />
      )}
      {pickedFile && pickedFile.status !== 'valid' && (
        <ConfirmSheet
          title={t('backup.error.title')}
          message={[
            t(`backup.error.${pickedFile.status}`, { max: MAX_BACKUP_MEGABYTES }),
            t('backup.error.unchanged'),
          ].join(' ')}
          confirmLabel={t('backup.error.chooseAnother')}
          cancelLabel={t('common.action.close')}
          onConfirm={chooseFile}
          onCancel={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.x2 },
  introMessage: { marginBottom: space.x2 },
});
