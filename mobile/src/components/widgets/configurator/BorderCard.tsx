import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BORDER_WIDTH } from '../../../domain/widgetConfig';
import { BORDER_SWATCHES } from '../../../theme/widgetEditorColors';
import Card from '../../common/Card';
import ToggleRow from '../../common/ToggleRow';
import ColorField from './ColorField';
import SliderRow from './SliderRow';
import type { DraftEditor } from './useWidgetDraft';

/** Choosing a colour for a border of width 0 would otherwise have no visible effect. */
const INITIAL_BORDER_WIDTH = 2;

type Props = { editor: DraftEditor };

export default function BorderCard({ editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAppearance } = editor;
  const { appearance } = draft;
  return (
    <Card variant="rows">
      <ColorField
        label={t('configurator.look.border')}
        customLabel={t('configurator.color.customBorder')}
        swatches={BORDER_SWATCHES}
        color={appearance.borderColor}
        onChange={borderColor =>
          updateAppearance({
            borderColor,
            borderWidth: appearance.borderWidth || INITIAL_BORDER_WIDTH,
          })
        }
      />
      <SliderRow
        label={t('configurator.look.borderWidth')}
        value={appearance.borderWidth}
        maxValue={MAX_BORDER_WIDTH}
        onChange={borderWidth => updateAppearance({ borderWidth })}
      />
      <ToggleRow
        title={t('configurator.look.neonGlow')}
        isOn={appearance.neonGlow}
        onChange={neonGlow => updateAppearance({ neonGlow })}
      />
    </Card>
  );
}
