export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function buildChoices<Value extends string>(
  labelsByValue: Record<Value, string>,
): Choice<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map((value) => ({
    value,
    label: labelsByValue[value],
  }));
}
