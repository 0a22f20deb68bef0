import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AdPlacement } from '../../platform/AdSlot';
import { useServices } from '../../platform/ServicesContext';
import { space } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';

type Props = { placement: AdPlacement };

/** Renders nothing after the remove-ads purchase, or when the entry point supplies no `AdSlot`. */
export default function AdFooter({ placement }: Props): ReactElement | null {
  const { AdSlot } = useServices();
  const isAdFree = useAppSelector(state => state.settings.adFree);
  if (!AdSlot || isAdFree) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <AdSlot placement={placement} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: space.x3 },
});
