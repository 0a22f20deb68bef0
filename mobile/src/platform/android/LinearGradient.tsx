import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../nativeViews';

export default function LinearGradient(props: LinearGradientProps): ReactElement {
  return <NativeLinearGradient {...props} />;
}
