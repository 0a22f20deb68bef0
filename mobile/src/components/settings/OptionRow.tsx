import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import LinkRow from '../common/LinkRow';
import OptionSheet from '../common/OptionSheet';
import type { SelectProps } from '../common/SelectOption';

type Props<Value> = SelectProps<Value> & { icon: LucideIcon; title: string };

/** Shows the selected option, and opens a sheet to choose another. */
export default function OptionRow<Value>({ icon, ...sheetProps }: Props<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  const selectedLabel = options.find(option => option.value === selectedValue)?.label;
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        value={selectedLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
