export type SelectOption<Value> = { value: Value; label: string; accessibilityLabel?: string };

/** The props that every single-choice control shares. */
export type SelectProps<Value> = {
  options: readonly SelectOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
};
