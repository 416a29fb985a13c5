export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that picks one of a few. */
export interface ChoiceProps<Value, Each extends Option<Value> = Option<Value>> {
  label: string;
  options: readonly Each[];
  value: Value;
  onChange: (value: Value) => void;
}
