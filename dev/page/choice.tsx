import type { ReactNode } from 'react';

interface ChoiceProps<Value extends string> {
  legend: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  legend,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {(Object.keys(labels) as Value[]).map((each) => (
        <label key={each}>
          <input type="radio" name={legend} checked={each === value} onChange={() => onChange(each)} />
          {labels[each]}
        </label>
      ))}
    </fieldset>
  );
}
