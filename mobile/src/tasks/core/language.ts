import { i18n } from '../../i18n/translations';
import { selectLocalization } from '../../store/core/selectors';
import type { RootState } from '../../store/types';
import type { FeatureTasks } from './FeatureTasks';

/** A listener predicate. Also true when the number or clock format changes. */
export function hasLocalizationChanged(
  _action: unknown,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    state.settings.language !== previousState.settings.language ||
    state.session.deviceLocale !== previousState.session.deviceLocale
  );
}

/** Keeps the language of `useTranslation` equal to the store's. */
export const languageTasks: FeatureTasks = {
  initialize: startListening => (_dispatch, getState) => {
    const applyLanguage = (): void => {
      void i18n.changeLanguage(selectLocalization(getState()).language);
    };
    applyLanguage();
    startListening({ predicate: hasLocalizationChanged, effect: applyLanguage });
  },
};
