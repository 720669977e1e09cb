import type { ReactNode } from 'react';
import type { DeviceSettings } from '../device/device-store';
import { useSectionAction } from './Section';
import { useDeviceState, useHandle } from './useHandle';

interface ButtonProps {
  label: string;
  tone?: 'primary' | 'danger';
  onClick: () => unknown;
}

export function Button({ label, tone, onClick }: ButtonProps) {
  const { isPending, runAction } = useSectionAction();
  return (
    <button className={tone} disabled={isPending} onClick={() => runAction(onClick)}>
      {label}
    </button>
  );
}

interface SelectProps<T> {
  label: string;
  /** The value of each option, by its text. */
  options: Record<string, T>;
  value: T;
  onChange: (value: T) => unknown;
}

export function Select<T>({ label, options, value, onChange }: SelectProps<T>) {
  const { runAction } = useSectionAction();
  const texts = Object.keys(options);
  return (
    <select
      aria-label={label}
      value={texts.find((text) => options[text] === value)}
      onChange={({ target }) => runAction(() => onChange(options[target.value] as T))}
    >
      {texts.map((text) => (
        <option key={text}>{text}</option>
      ))}
    </select>
  );
}

export function Row(props: { title: string; detail?: string; children?: ReactNode }) {
  return (
    <div className="row" role="group" aria-label={props.title}>
      <div>
        {props.title}
        {props.detail && <small>{props.detail}</small>}
      </div>
      {props.children}
    </div>
  );
}

export function SelectRow<T>(props: SelectProps<T>) {
  return (
    <Row title={props.label}>
      <Select {...props} />
    </Row>
  );
}

export function DeviceSettingRow<Key extends keyof DeviceSettings>(props: {
  label: string;
  setting: Key;
  options: Record<string, DeviceSettings[Key]>;
}) {
  const { device } = useHandle();
  const settings: DeviceSettings = useDeviceState();
  return (
    <SelectRow
      {...props}
      value={settings[props.setting]}
      onChange={(value) => device.updateSettings({ [props.setting]: value })}
    />
  );
}
