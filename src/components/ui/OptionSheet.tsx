import { OptionList } from './OptionList';
import type { Option } from './OptionRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A single-choice list that closes on selection. */
export function OptionSheet<Value extends string | number | null>({
  open,
  onClose,
  title,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>) {
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <OptionList
        options={options}
        value={value}
        onChange={(selectedValue) => {
          onClose();
          onSelect(selectedValue);
        }}
      />
    </Sheet>
  );
}
