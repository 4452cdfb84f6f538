import {useId, type ReactElement} from 'react';

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: Array<[NoInfer<Value>, string]>;
  onChange(value: Value): void;
}

export function Choice<Value>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="choice">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={options.findIndex(([option]) => option === value)}
        onChange={({target}) => onChange(options[target.selectedIndex]![0])}>
        {options.map(([, name], index) => (
          <option key={name} value={index}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}
