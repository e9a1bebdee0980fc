export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line, shown in lists. */
  detail?: string;
}

/** What chip rows, segments and selects have in common. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
