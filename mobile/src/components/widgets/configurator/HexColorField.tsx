import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isHexColorPrefix, parseHexColor } from '../../../domain/widgets/parseHexColor';
import { palette } from '../../../theme';
import TextField from '../../common/TextField';

type Props = { color: string; onChange: (color: string) => void };

/** `appliedColor` is the value of `text`, or `fallbackColor` while `text` is invalid. */
type TextEdit = { text: string; appliedColor: string; fallbackColor: string };

/** Applies a valid value as it is typed. An invalid one keeps the colour from before the edit. */
export default function HexColorField({ color, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [lastEdit, setLastEdit] = useState<TextEdit | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  // A colour from another control replaces the typed text.
  const edit = lastEdit?.appliedColor === color ? lastEdit : null;
  const text = edit?.text ?? color;
  const isValid = parseHexColor(text) !== null;
  const isIncomplete = isFocused && isHexColorPrefix(text);

  function handleChangeText(newText: string): void {
    const fallbackColor = edit?.fallbackColor ?? color;
    const appliedColor = parseHexColor(newText) ?? fallbackColor;
    setLastEdit({ text: newText, appliedColor, fallbackColor });
    if (appliedColor !== color) {
      onChange(appliedColor);
    }
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (isValid) {
      setLastEdit(null);
    }
  }

  const errorMessage = t('configurator.color.invalidHex', { example: palette.accent });
  return (
    <TextField
      label={t('configurator.color.hex')}
      value={text}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      error={isValid || isIncomplete ? undefined : errorMessage}
    />
  );
}
