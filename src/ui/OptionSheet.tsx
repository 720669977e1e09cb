import { useRef } from 'react';
import { OptionList, type OptionGroupProps } from './OptionRow';
import { Sheet, type SheetHandle } from './Sheet';

interface OptionSheetProps<T> extends Omit<OptionGroupProps<T>, 'label'> {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** A sheet for choosing one value. `onChange` runs after the sheet has closed. */
export function OptionSheet<T>({ options, value, onChange, ...sheetProps }: OptionSheetProps<T>) {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <OptionList
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={(selectedValue) => sheetRef.current?.close(() => onChange(selectedValue))}
      />
    </Sheet>
  );
}
