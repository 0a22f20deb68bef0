import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MergeCounts } from '../../domain/backup/mergeBackup';
import type { ImportPreview } from '../../store/backup/selectors';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ThemedText from '../common/ThemedText';
import { useLocalization } from '../hooks/storeHooks';
import { BACKUP_SECTIONS } from './backupSections';

const CHANGE_KINDS = [
  { name: 'added', color: 'positive' },
  { name: 'replaced', color: 'statusWarning' },
  { name: 'overLimit', color: 'negative' },
] as const;

type Props = {
  exportedAt: number;
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
};

function SectionChanges({ counts }: { counts: MergeCounts }): ReactElement {
  const { t, formatter } = useLocalization();
  const changes = CHANGE_KINDS.filter(({ name }) => counts[`${name}Count`] > 0);
  return (
    <View style={styles.changes}>
      {changes.map(({ name, color }) => (
        <ThemedText key={name} variant="labelMedium" color={color} align="right">
          {t(`backup.preview.${name}`, {
            number: formatter.formatExact(counts[`${name}Count`]),
            max: formatter.formatExact(counts.maxCount),
          })}
        </ThemedText>
      ))}
      {changes.length === 0 && (
        <ThemedText variant="labelMedium" color="textTertiary" align="right">
          {t('backup.preview.unchanged')}
        </ThemedText>
      )}
    </View>
  );
}

export default function ImportPreviewSheet({
  exportedAt,
  preview,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t, formatter } = useLocalization();
  const hasChanges = Object.values(preview).some(
    ({ addedCount, replacedCount }) => addedCount + replacedCount > 0,
  );
  const date = formatter.formatFullDate(exportedAt);
  return (
    <BottomSheet
      title={t(hasChanges ? 'backup.preview.title' : 'backup.preview.upToDateTitle')}
      onClose={onCancel}
    >
      <ThemedText color="textSecondary">
        {t(hasChanges ? 'backup.preview.message' : 'backup.preview.upToDateMessage', { date })}
      </ThemedText>
      <RowGroup>
        {BACKUP_SECTIONS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`backup.section.${name}`)}>
            <SectionChanges counts={preview[name]} />
          </ListRow>
        ))}
      </RowGroup>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('backup.preview.keepsNewerHoldings')}
      </ThemedText>
      {hasChanges && <ActionButton label={t('backup.preview.confirm')} onPress={onConfirm} />}
      <ActionButton
        label={t(hasChanges ? 'common.action.cancel' : 'common.action.close')}
        variant="neutral"
        onPress={onCancel}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  changes: { maxWidth: '50%', paddingVertical: space.x2 },
});
