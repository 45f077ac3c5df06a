import type { ReactElement } from 'react';

import { Column } from './Flex';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { OptionCard, type OptionContent } from './OptionCard';
import type { ChoiceGroupProps } from './Selectable';

interface ChoiceSheetProps<Value>
  extends SheetProps, Omit<ChoiceGroupProps<Value, OptionContent & { value: Value }>, 'label'> {
  title: string;
}

/** Picks one option and closes. */
export function ChoiceSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
  ...disablingProps
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Column role="radiogroup" aria-label={title} gap="sm">
        {options.map(({ value: optionValue, ...content }) => (
          <OptionCard
            key={String(optionValue)}
            {...content}
            {...disablingProps}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </Column>
    </ModalSheet>
  );
}
