import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { playSelectionHaptic } from '@/services/haptics';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<RowProps, 'subtitle' | 'icon' | 'iconColor'> {
  value: Value;
  label: string;
}

export type OptionValue = string | number | null;

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends OptionValue>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  function selectOption(optionValue: Value): void {
    playSelectionHaptic();
    onChange(optionValue);
  }

  return (
    <RowGroup>
      {options.map(({ value: optionValue, label, ...rowProps }) => (
        <Row
          {...rowProps}
          key={String(optionValue)}
          title={label}
          role="radio"
          aria-checked={optionValue === value}
          trailing={optionValue === value && <Icon icon={Check} color="accent" />}
          onPress={() => selectOption(optionValue)}
        />
      ))}
    </RowGroup>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** Closes itself after a choice. */
export function OptionSheet<Value extends OptionValue>({
  title,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  function selectAndClose(value: Value): void {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} onChange={selectAndClose} />
    </Sheet>
  );
}
