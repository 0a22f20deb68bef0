import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import CircleButton from './CircleButton';
import TextField from './TextField';
import ThemedIcon from './ThemedIcon';

type Props = {
  label: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
};

export default function SearchField({
  label,
  placeholder,
  query,
  onChangeQuery,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      value={query}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      // The full-screen editor of a landscape keyboard would hide the results.
      disableFullscreenUI
      enterKeyHint="search"
      leading={<ThemedIcon icon={Search} />}
      trailing={
        query !== '' && (
          <View style={styles.clearButton}>
            <CircleButton
              icon={X}
              label={t('common.action.clear')}
              color="textSecondary"
              isBorderless
              onPress={() => onChangeQuery('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -space.x3 },
});
