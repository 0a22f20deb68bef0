import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLightColor } from '../../../domain/colorContrast';
import { MAX_CORNER_RADIUS, OPAQUE_PERCENT } from '../../../domain/widgetConfig';
import { BACKGROUND_SWATCHES } from '../../../theme/widgetEditorColors';
import { APPEARANCE_PRESETS, getDefaultAppearance } from '../../../widgets/appearancePresets';
import { isMostlyTransparent } from '../../../widgets/widgetTheme';
import Card from '../../common/Card';
import ToggleRow from '../../common/ToggleRow';
import ColorField from './ColorField';
import PhotoRow from './PhotoRow';
import SliderRow from './SliderRow';
import type { DraftEditor } from './useWidgetDraft';

type Props = { editor: DraftEditor; onPickPhoto: () => void };

export default function BackgroundCard({ editor, onPickPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAppearance } = editor;
  const { appearance } = draft;

  /** The text colour follows `bgColor`, even when the background is fully transparent. */
  function setDarkText(isTextDark: boolean): void {
    const { bgColor } = isTextDark ? APPEARANCE_PRESETS.light : getDefaultAppearance(draft.style);
    updateAppearance({ bgColor });
  }

  return (
    <Card variant="rows">
      {appearance.photoFileName === null ? (
        <ColorField
          label={t('configurator.look.background')}
          customLabel={t('configurator.color.customBackground')}
          swatches={BACKGROUND_SWATCHES}
          color={appearance.bgColor}
          onChange={bgColor => updateAppearance({ bgColor })}
        />
      ) : (
        <PhotoRow
          fileName={appearance.photoFileName}
          onReplace={onPickPhoto}
          onRemove={() => updateAppearance({ photoFileName: null })}
        />
      )}
      <SliderRow
        label={t('configurator.look.transparency')}
        value={OPAQUE_PERCENT - appearance.opacity}
        maxValue={OPAQUE_PERCENT}
        formatValue={value => t('configurator.look.percent', { value })}
        onChange={transparency => updateAppearance({ opacity: OPAQUE_PERCENT - transparency })}
      />
      <SliderRow
        label={t('configurator.look.cornerRadius')}
        value={appearance.cornerRadius}
        maxValue={MAX_CORNER_RADIUS}
        onChange={cornerRadius => updateAppearance({ cornerRadius })}
      />
      {isMostlyTransparent(appearance) && appearance.photoFileName === null && (
        <ToggleRow
          title={t('configurator.look.darkText')}
          subtitle={t('configurator.look.darkTextHint')}
          isOn={isLightColor(appearance.bgColor)}
          onChange={setDarkText}
        />
      )}
    </Card>
  );
}
