import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { selectBackupData } from '../../store/backup/selectors';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import ThemedText from '../common/ThemedText';
import { useAppSelector, useLocalization } from '../hooks/storeHooks';
import { BACKUP_SECTIONS } from './backupSections';

/** What an export would contain now. */
export default function BackupContents(): ReactElement {
  const { t, formatter } = useLocalization();
  const data = useAppSelector(selectBackupData, shallowEqual);
  return (
    <>
      <SectionHeading title={t('backup.contents')} />
      <RowGroup>
        {BACKUP_SECTIONS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`backup.section.${name}`)}>
            <ThemedText color="textSecondary">
              {name === 'settings'
                ? t('backup.included')
                : formatter.formatExact(data[name].length)}
            </ThemedText>
          </ListRow>
        ))}
      </RowGroup>
      <ThemedText variant="bodySmall" color="textTertiary">
        {t('backup.notIncluded')}
      </ThemedText>
    </>
  );
}
