import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackdropTone } from '../../../theme/widgetEditorColors';
import CircleButton from '../../common/CircleButton';

type Props = { tone: BackdropTone; onChange: (tone: BackdropTone) => void };

export default function BackdropToggle({ tone, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const nextTone = tone === 'dark' ? 'light' : 'dark';
  return (
    <CircleButton
      icon={nextTone === 'light' ? Sun : Moon}
      label={t(`configurator.backdrop.${nextTone}`)}
      onPress={() => onChange(nextTone)}
    />
  );
}
