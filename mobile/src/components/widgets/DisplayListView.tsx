import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { isVisibleAt, type DisplayList } from '../../domain/displayList';
import CommandImage from './displayList/CommandImage';
import CommandShape from './displayList/CommandShape';
import CommandText from './displayList/CommandText';
import GlowLayer from './displayList/GlowLayer';
import { groupByGlow } from './displayList/groupByGlow';

type Props = {
  displayList: DisplayList;
  now: number;
  scale?: number;
  /** Without it, photos draw nothing. */
  getPhotoUri?: (fileName: string) => string | null | undefined;
};

/** Executes a display list as the Kotlin renderer does. It reads no context and handles no taps. */
export default function DisplayListView({
  displayList,
  now,
  scale = 1,
  getPhotoUri,
}: Props): ReactElement {
  const { width, height, accessibilityLabels } = displayList;
  const scaledSize = { width: width * scale, height: height * scale };
  const label = accessibilityLabels.find(candidate => isVisibleAt(candidate, now));
  const groups = groupByGlow(displayList.commands.filter(command => isVisibleAt(command, now)));
  return (
    <View accessible role="img" aria-label={label?.text} style={scaledSize}>
      <Svg aria-hidden {...scaledSize} viewBox={`0 0 ${width} ${height}`}>
        {groups.map(({ glow, commands }, groupIndex) => (
          <Fragment key={groupIndex}>
            {glow && <GlowLayer glow={glow} commands={commands} size={displayList} scale={scale} />}
            {commands.map((command, index) => {
              switch (command.type) {
                case 'text':
                  return <CommandText key={index} command={command} />;
                case 'image':
                  return <CommandImage key={index} command={command} getPhotoUri={getPhotoUri} />;
                default:
                  return <CommandShape key={index} command={command} />;
              }
            })}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
