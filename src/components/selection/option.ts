export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
