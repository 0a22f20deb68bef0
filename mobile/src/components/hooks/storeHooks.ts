import { useDispatch, useSelector } from 'react-redux';
import type { Formatter, Localization } from '../../i18n/localization';
import { selectLocalization } from '../../store/core/selectors';
import type { AppDispatch, RootState } from '../../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useLocalization(): Localization {
  return useAppSelector(selectLocalization);
}

export function useFormatter(): Formatter {
  return useLocalization().formatter;
}
