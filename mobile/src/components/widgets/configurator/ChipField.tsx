import type { ReactElement } from 'react';
import ChipGroup from '../../common/ChipGroup';
import type { SelectProps } from '../../common/SelectOption';
import FieldGroup from './FieldGroup';

type Props<Value> = SelectProps<Value> & { label: string; hint?: string; columnCount?: number };

export default function ChipField<Value>({ hint, ...groupProps }: Props<Value>): ReactElement {
  return (
    <FieldGroup label={groupProps.label} hint={hint}>
      <ChipGroup {...groupProps} />
    </FieldGroup>
  );
}
