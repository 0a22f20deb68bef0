import Coins from 'lucide-react-native/icons/coins';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BASE_CURRENCIES } from '../../domain/baseCurrency';
import { LANGUAGES, type Language } from '../../domain/settings';
import { useServices } from '../../platform/ServicesContext';
import { updateSettings } from '../../store/core/settingsSlice';
import RowGroup from '../common/RowGroup';
import ToggleRow from '../common/ToggleRow';
import { useAppSelector } from '../hooks/storeHooks';
import { useSaveChange } from '../hooks/useSaveChange';
import OptionRow from './OptionRow';

/** Never translated, so that a user can find their language in any other. */
const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  tr: 'Türkçe',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
};

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: NATIVE_LANGUAGE_NAMES[value] }));
const CURRENCY_OPTIONS = BASE_CURRENCIES.map(value => ({ value, label: value }));

export default function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { isTv } = useServices().device;
  const saveChange = useSaveChange();
  const settings = useAppSelector(state => state.settings);
  return (
    <RowGroup>
      <OptionRow
        icon={Coins}
        title={t('settings.baseCurrency')}
        options={CURRENCY_OPTIONS}
        selectedValue={settings.baseCurrency}
        onSelect={baseCurrency => saveChange(updateSettings({ baseCurrency }))}
      />
      <OptionRow<Language | null>
        icon={Languages}
        title={t('settings.language.title')}
        options={[{ value: null, label: t('settings.language.followDevice') }, ...LANGUAGE_OPTIONS]}
        selectedValue={settings.language}
        onSelect={language => saveChange(updateSettings({ language }))}
      />
      <ToggleRow
        icon={EyeOff}
        title={t('settings.privacy.title')}
        subtitle={t('settings.privacy.description')}
        isOn={settings.privacyMode}
        onChange={privacyMode => saveChange(updateSettings({ privacyMode }))}
      />
      {!isTv && (
        <ToggleRow
          icon={Vibrate}
          title={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={haptics => saveChange(updateSettings({ haptics }))}
        />
      )}
    </RowGroup>
  );
}
