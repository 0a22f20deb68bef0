import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshSettings, Settings } from '../../domain/settings';
import { useServices } from '../../platform/ServicesContext';
import { updateSettings } from '../../store/core/settingsSlice';
import { requestRefreshPermissions } from '../../tasks/background/refreshPermissions';
import ConfirmSheet from '../common/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useOpenExternalPage } from '../hooks/useOpenExternalPage';
import { useSaveChange } from '../hooks/useSaveChange';

type RefreshChange = RefreshSettings | Pick<Settings, 'quietHours'>;

type RefreshSettingsSaver = {
  /** Resolves once every permission prompt is answered; to false when saving failed. */
  saveRefreshSettings: (change: RefreshChange) => Promise<boolean>;
  /** The caller must render it. */
  exactAlarmSheet: ReactElement | null;
};

/** Saves the refresh mode or quiet hours, and asks for the permissions that the change requires. */
export function useSaveRefreshSettings(): RefreshSettingsSaver {
  const { t } = useTranslation();
  const { backgroundRestrictions } = useServices();
  const dispatch = useAppDispatch();
  const saveChange = useSaveChange();
  const openExternalPage = useOpenExternalPage();
  const settings = useAppSelector(state => state.settings);
  const [prompt, setPrompt] = useState<{ resolve: (isAccepted: boolean) => void } | null>(null);

  async function requestExactAlarms(): Promise<void> {
    const isAccepted = await new Promise<boolean>(resolve => setPrompt({ resolve }));
    setPrompt(null);
    if (isAccepted) {
      await openExternalPage(() => backgroundRestrictions.openSettings('exactAlarms'));
    }
  }

  async function saveRefreshSettings(change: RefreshChange): Promise<boolean> {
    if (!(await saveChange(updateSettings(change)))) {
      return false;
    }
    const needsExactAlarms = await dispatch(requestRefreshPermissions(settings));
    if (needsExactAlarms) {
      await requestExactAlarms();
    }
    return true;
  }

  const exactAlarmSheet = prompt && (
    <ConfirmSheet
      title={t('refresh.exactAlarms.title')}
      message={t('refresh.exactAlarms.message')}
      confirmLabel={t('common.action.openSettings')}
      cancelLabel={t('refresh.exactAlarms.decline')}
      onConfirm={() => prompt.resolve(true)}
      onCancel={() => prompt.resolve(false)}
    />
  );
  return { saveRefreshSettings, exactAlarmSheet };
}
