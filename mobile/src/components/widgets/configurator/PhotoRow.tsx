import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../platform/ServicesContext';
import { radii, space } from '../../../theme';
import CircleButton from '../../common/CircleButton';
import ListRow from '../../common/ListRow';

type Props = { fileName: string; onReplace: () => void; onRemove: () => void };

export default function PhotoRow({ fileName, onReplace, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const uri = useServices().photoPicker.getPhotoUri(fileName);
  return (
    <ListRow
      title={t('configurator.photo.label')}
      leading={<Image aria-hidden source={{ uri }} style={styles.thumbnail} />}
    >
      <View style={styles.buttons}>
        <CircleButton
          icon={ImagePlus}
          label={t('configurator.photo.change')}
          color="textSecondary"
          isBorderless
          onPress={onReplace}
        />
        <CircleButton
          icon={Trash}
          label={t('configurator.photo.remove')}
          color="textSecondary"
          isBorderless
          onPress={onRemove}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.badge, height: space.x8, width: space.x8 },
  buttons: { flexDirection: 'row', marginRight: -space.x3 },
});
