import type { LucideIcon } from 'lucide-react-native';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space, type ColorToken } from '../../theme';
import Card from '../common/Card';
import CircleButton from '../common/CircleButton';
import type { ChartCommands } from './chartCommands';

type Props = { commands: ChartCommands; hasCrosshair: boolean };

/** No button is ever disabled or removed, because the focused one would lose the D-pad's focus. */
export default function RemoteControls({ commands, hasCrosshair }: Props): ReactElement {
  const { t } = useTranslation();

  function renderButton(
    name: keyof ChartCommands,
    icon: LucideIcon,
    color?: ColorToken,
  ): ReactElement {
    const label = t(`charts.control.${name}`);
    return (
      <CircleButton isBorderless icon={icon} color={color} label={label} onPress={commands[name]} />
    );
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <Card variant="rows" style={styles.group}>
        {renderButton('zoomOut', ZoomOut)}
        {renderButton('zoomIn', ZoomIn)}
      </Card>
      <Card variant="rows" style={styles.group}>
        {renderButton('previousCandle', ChevronLeft)}
        {hasCrosshair
          ? renderButton('hideCrosshair', CrosshairIcon, 'accent')
          : renderButton('showCrosshair', CrosshairIcon)}
        {renderButton('nextCandle', ChevronRight)}
      </Card>
      <Card variant="rows" style={styles.group}>
        {renderButton('panEarlier', ChevronsLeft)}
        {renderButton('panLater', ChevronsRight)}
        {renderButton('showLatest', ArrowRightToLine)}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: space.x4,
    justifyContent: 'center',
    paddingVertical: space.x2,
  },
  group: { borderRadius: radii.full, flexDirection: 'row' },
});
