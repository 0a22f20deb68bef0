import type { ComponentProps, ReactElement } from 'react';
import ThemedText from '../common/ThemedText';

/** Ignores the system font scale, because the axes reserve a fixed space for each label. */
export default function AxisText(props: ComponentProps<typeof ThemedText>): ReactElement {
  return (
    <ThemedText variant="axisLabel" color="textTertiary" allowFontScaling={false} {...props} />
  );
}
