import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import type { TextCommand } from '../../../domain/displayList';

const TEXT_ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;
// Roboto is the font that the builders measure, and its default figures are tabular.
const FONT_FAMILY = 'Roboto, sans-serif';

type Props = { command: TextCommand };

export default function CommandText({ command }: Props): ReactElement {
  return (
    <Text
      x={command.x}
      y={command.y}
      fontFamily={FONT_FAMILY}
      fontSize={command.fontSize}
      fontWeight={String(command.fontWeight)}
      textAnchor={TEXT_ANCHORS[command.align]}
      fill={command.color}
      fillOpacity={command.opacity}
    >
      {command.text}
    </Text>
  );
}
