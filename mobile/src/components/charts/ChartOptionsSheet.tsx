import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import RowGroup from '../common/RowGroup';
import ToggleRow from '../common/ToggleRow';
import { useChartOptions } from './useChartSettings';

const TOGGLES = [
  { option: 'hasMovingAverages', textKey: 'movingAverages' },
  { option: 'hasVolume', textKey: 'volume' },
  { option: 'isLogarithmic', textKey: 'logScale' },
] as const;

type Props = { onClose: () => void };

export default function ChartOptionsSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [options, updateOptions] = useChartOptions();
  return (
    <BottomSheet title={t('charts.options.title')} onClose={onClose}>
      <RowGroup>
        {TOGGLES.map(({ option, textKey }) => (
          <ToggleRow
            key={option}
            title={t(`charts.options.${textKey}`)}
            subtitle={t(`charts.options.${textKey}Hint`)}
            isOn={options[option]}
            onChange={isOn => updateOptions({ [option]: isOn })}
          />
        ))}
      </RowGroup>
      <ActionButton label={t('common.action.done')} onPress={onClose} />
    </BottomSheet>
  );
}
