import { type PropsWithChildren, type ReactNode, useId } from 'react';

import { HostIcon, type HostIconName } from '../HostIcon';

type SectionProps = PropsWithChildren<{ icon: HostIconName; title: string; status?: string }>;

export function Section({ icon, title, status, children }: SectionProps): ReactNode {
  return (
    <section aria-label={title}>
      <header>
        <HostIcon name={icon} />
        <h2>{title}</h2>
        <small>{status}</small>
      </header>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  icon: HostIconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function ActionButton({ icon, label, isPrimary, onPress }: ActionButtonProps): ReactNode {
  return (
    <button className={isPrimary ? 'action primary' : 'action'} onClick={onPress}>
      <HostIcon name={icon} />
      {label}
    </button>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label className="field">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
    </label>
  );
}

interface SliderFieldProps extends FieldProps<number> {
  minimum: number;
  maximum: number;
  valueText: string;
}

export function SliderField(props: SliderFieldProps): ReactNode {
  const { label, value, minimum, maximum, valueText, onChange } = props;
  return (
    <label className="field">
      {label}
      <input
        type="range"
        min={minimum}
        max={maximum}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <small>{valueText}</small>
    </label>
  );
}

export type Options<Value> = [value: Value, label: string][];

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  options: Options<Value>;
}

export function SegmentedField(props: ChoiceFieldProps<number>): ReactNode {
  const { label, value, options, onChange } = props;
  const groupName = useId();
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={groupName}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}

export function SelectField<Value extends string>(props: ChoiceFieldProps<Value>): ReactNode {
  const { label, value, options, onChange } = props;
  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => onChange(options[event.target.selectedIndex][0])}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
