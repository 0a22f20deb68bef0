import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPAQUE_PERCENT } from '../../../domain/widgetConfig';
import { useServices } from '../../../platform/ServicesContext';
import type { PlacedWidget } from '../../../platform/WidgetHost';
import { selectIsPhotoMissing } from '../../../store/widgets/selectors';
import NoticeBanner from '../../common/NoticeBanner';
import RowGroup from '../../common/RowGroup';
import ToggleRow from '../../common/ToggleRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSnackbar } from '../../hooks/useSnackbar';
import AppearanceActions from './AppearanceActions';
import BackgroundCard from './BackgroundCard';
import BorderCard from './BorderCard';
import PresetPicker from './PresetPicker';
import TitleField from './TitleField';
import type { DraftEditor } from './useWidgetDraft';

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
      <BackgroundCard editor={editor} onPickPhoto={pickPhoto} />
      <BorderCard editor={editor} />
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
