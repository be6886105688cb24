import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type OptionListProps, type OptionValue } from './OptionSheet';
import { Row, type RowProps } from './Row';

interface SelectRowProps<Value>
  extends
    OptionListProps<Value>,
    Pick<RowProps, 'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'iconColor'> {
  isDisabled?: boolean;
}

/** A row that shows the current option and opens a sheet of all of them. */
export function SelectRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={options.find((option) => option.value === value)?.label ?? t('fields.choose')}
        showsChevron={!isDisabled}
        onPress={isDisabled ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
