import { useTranslation } from 'react-i18next';
import { useSnackbar } from './useSnackbar';

/**
 * The returned function runs `openPage` and reports a rejection to the user. TVs often have
 * neither a browser nor the system page.
 */
export function useOpenExternalPage(): (openPage: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return openPage =>
    openPage().catch(() => showSnackbar({ text: t('refresh.openFailed'), isError: true }));
}
