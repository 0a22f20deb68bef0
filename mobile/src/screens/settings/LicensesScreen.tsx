import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import BottomSheet from '../../components/common/BottomSheet';
import CardListItem from '../../components/common/CardListItem';
import LinkRow from '../../components/common/LinkRow';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenLayout from '../../components/common/ScreenLayout';
import ThemedText from '../../components/common/ThemedText';
import { libraries, texts } from '../../config/generated/licenses.json';
import type { StackScreenProps } from '../../config/routes';
import { space } from '../../theme';

type Library = (typeof libraries)[number];

export default function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const [selectedLibrary, setSelectedLibrary] = useState<Library | null>(null);
  const closeSheet = (): void => setSelectedLibrary(null);
  return (
    <ScreenLayout>
      <ScreenHeader title={t('settings.licenses.title')} onBack={navigation.goBack} />
      <FlatList
        data={libraries}
        keyExtractor={library => library.name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === libraries.length - 1}>
            <LinkRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setSelectedLibrary(item)}
            />
          </CardListItem>
        )}
      />
      {selectedLibrary && (
        <BottomSheet title={selectedLibrary.name} onClose={closeSheet}>
          {selectedLibrary.copyright ? <ThemedText>{selectedLibrary.copyright}</ThemedText> : null}
          <ThemedText variant="bodySmall" color="textSecondary">
            {texts[selectedLibrary.textIndex]}
          </ThemedText>
          <ActionButton variant="neutral" label={t('common.action.close')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.x6, paddingHorizontal: space.gutter },
});
