import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BORDER_WIDTH, MAX_CORNER_RADIUS } from '../../../domain/widgetConfig';
import { useServices } from '../../../platform/ServicesContext';
import type { PlacedWidget } from '../../../platform/WidgetHost';
import { selectIsPhotoMissing } from '../../../store/widgets/selectors';
import { BACKGROUND_SWATCHES, BORDER_SWATCHES } from '../../../theme/widgetEditorColors';
import Card from '../../common/Card';
import NoticeBanner from '../../common/NoticeBanner';
import RowGroup from '../../common/RowGroup';
import ToggleRow from '../../common/ToggleRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSnackbar } from '../../hooks/useSnackbar';
import AppearanceActions from './AppearanceActions';
import ColorField from './ColorField';
import PhotoRow from './PhotoRow';
import PresetPicker from './PresetPicker';
import SliderRow from './SliderRow';
import TitleField from './TitleField';
import type { DraftEditor } from './useWidgetDraft';

const OPAQUE_PERCENT = 100;
/** Choosing a colour for a border of width 0 would otherwise have no visible effect. */
const INITIAL_BORDER_WIDTH = 2;

type Props = { editor: DraftEditor; widget: PlacedWidget };

export default function LookTab({ editor, widget }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, logger } = useServices();
  const showSnackbar = useSnackbar();
  const isSavedPhotoMissing = useAppSelector(state => selectIsPhotoMissing(state, widget.widgetId));
  const { draft, updateAppearance } = editor;
  const { appearance } = draft;

  async function pickPhoto(): Promise<void> {
    const { width, height } = widget.portraitSize;
    try {
      const photoFileName = await photoPicker.pickPhoto(width / height);
      if (photoFileName !== null) {
        const opacity = appearance.photoFileName === null ? OPAQUE_PERCENT : appearance.opacity;
        updateAppearance({ photoFileName, opacity });
      }
    } catch (error) {
      logger.logError('pickPhoto failed', error);
      showSnackbar({ text: t('configurator.photo.failed'), isError: true });
    }
  }

  return (
    <>
      {isSavedPhotoMissing && appearance.photoFileName === null && (
        <NoticeBanner icon={ImageOff} tone="neutral" message={t('configurator.photo.missing')} />
      )}
      <PresetPicker appearance={appearance} onChange={updateAppearance} onPickPhoto={pickPhoto} />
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
            onReplace={pickPhoto}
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
      </Card>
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
      <TitleField editor={editor} />
      <RowGroup>
        <ToggleRow
          title={t('configurator.look.showName')}
          isOn={appearance.showName}
          onChange={showName => updateAppearance({ showName })}
        />
        <ToggleRow
          title={t('configurator.look.showUpdateTime')}
          isOn={appearance.showUpdateTime}
          onChange={showUpdateTime => updateAppearance({ showUpdateTime })}
        />
      </RowGroup>
      <AppearanceActions editor={editor} />
    </>
  );
}
