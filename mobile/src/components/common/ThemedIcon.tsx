import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette, sizes, type ColorToken } from '../../theme';

type Props = { icon: LucideIcon; color?: ColorToken; size?: number; isFilled?: boolean };

export default function ThemedIcon({
  icon: Icon,
  color = 'textSecondary',
  size = sizes.icon,
  isFilled = false,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Icon color={palette[color]} fill={isFilled ? palette[color] : 'none'} size={size} />
    </View>
  );
}
