import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useServices } from '../../platform/ServicesContext';

/** One TalkBack element, except on TV, where the D-pad would stop on it without a focus ring. */
export default function AccessibleView(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} accessible={!useServices().device.isTv} />;
}
