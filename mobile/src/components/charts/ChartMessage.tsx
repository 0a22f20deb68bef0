import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import StatusMessage from '../common/StatusMessage';

/** A status message in the chart's area, which scrolls when a small screen leaves it too little height. */
export default function ChartMessage(props: ComponentProps<typeof StatusMessage>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
