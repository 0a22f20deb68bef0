import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, tints } from '../../theme';
import ActionButton from './ActionButton';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const MIN_MESSAGE_WIDTH = 170;

type Props = {
  icon: LucideIcon;
  message: string;
  tone?: 'warning' | 'neutral';
  action?: { label: string; onPress: () => void };
};

export default function NoticeBanner({
  icon,
  message,
  tone = 'warning',
  action,
}: Props): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <View style={styles.content}>
        <ThemedIcon
          icon={icon}
          color={tone === 'warning' ? 'statusWarning' : 'textSecondary'}
          size={sizes.iconSmall}
        />
        <ThemedText aria-live="polite" variant="labelMedium" style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {action && <ActionButton {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: space.x3,
    paddingRight: space.x1,
  },
  content: {
    alignItems: 'center',
    flexBasis: MIN_MESSAGE_WIDTH,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.x2,
    paddingRight: space.x2,
    paddingVertical: space.x2,
  },
  message: { flex: 1 },
});
