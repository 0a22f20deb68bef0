import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ThemedText from '../../common/ThemedText';
import { useAppSelector } from '../../hooks/storeHooks';
import RefreshModeFields from '../../refresh/RefreshModeFields';
import type { DraftEditor } from './useWidgetDraft';

type Props = { editor: DraftEditor };

export default function RefreshTab({ editor: { draft, updateDraft } }: Props): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(state => state.settings);
  return (
    <>
      <ThemedText variant="labelMedium" color="textSecondary">
        {t('configurator.refreshScope')}
      </ThemedText>
      <RefreshModeFields
        value={draft.refreshSettings ?? settings}
        onChange={refreshSettings => updateDraft({ refreshSettings })}
      />
    </>
  );
}
