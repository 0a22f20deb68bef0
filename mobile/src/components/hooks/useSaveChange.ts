import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import { saveChange } from '../../store/persistence/saveChange';
import type { AppThunk } from '../../store/types';
import { useAppDispatch } from './storeHooks';
import { useSnackbar } from './useSnackbar';

/**
 * The returned function saves an action, or runs a thunk that saves. When that fails it shows the
 * error and resolves to false, so that a form stays open with its input.
 */
export function useSaveChange(): (
  change: UnknownAction | AppThunk<Promise<unknown>>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  return useCallback(
    async change => {
      try {
        await dispatch(typeof change === 'function' ? change : saveChange(change));
        return true;
      } catch (error) {
        logger.logError('saveChange failed', error);
        showSnackbar({ text: t('common.saveFailed'), isError: true });
        return false;
      }
    },
    [dispatch, logger, showSnackbar, t],
  );
}
