import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme';
import CircleButton from '../common/CircleButton';
import { TIME_AXIS_HEIGHT } from './TimeAxis';

type Props = { plotWidth: number; onPress: () => void };

function LatestButton({ plotWidth, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.button, { left: plotWidth - sizes.control - space.x2 }]}>
      <CircleButton
        icon={ArrowRightToLine}
        color="accent"
        label={t('charts.control.showLatest')}
        onPress={onPress}
      />
    </View>
  );
}

export default memo(LatestButton);

const styles = StyleSheet.create({
  button: { bottom: TIME_AXIS_HEIGHT + space.x2, position: 'absolute' },
});
