import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetStyle } from '../../../domain/widgetConfig';
import { radii, space, tints } from '../../../theme';
import ActionButton from '../../common/ActionButton';
import BottomSheet from '../../common/BottomSheet';
import ListRow from '../../common/ListRow';
import RowGroup from '../../common/RowGroup';
import ThemedText from '../../common/ThemedText';

const STEP_NUMBERS = [1, 2, 3] as const;

type Props = { widgetStyle: WidgetStyle; onClose: () => void };

export default function PinInstructionSheet({ widgetStyle, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const style = t(`configurator.style.${widgetStyle}.name`);
  return (
    <BottomSheet title={t('configurator.gallery.instructions.title')} onClose={onClose}>
      <RowGroup>
        {STEP_NUMBERS.map(stepNumber => (
          <ListRow
            key={stepNumber}
            title={t(`configurator.gallery.instructions.step${stepNumber}`, { style })}
            leading={
              <View style={styles.stepNumber}>
                <ThemedText color="accent" weight="bold">
                  {stepNumber}
                </ThemedText>
              </View>
            }
          />
        ))}
      </RowGroup>
      <ActionButton label={t('common.action.ok')} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    alignItems: 'center',
    backgroundColor: tints.accent,
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: space.x8,
    minWidth: space.x8,
  },
});
