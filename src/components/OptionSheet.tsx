import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The selected value. Leave it undefined for a menu of actions. */
  value?: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;
  return (
    <Sheet {...sheetProps}>
      <View role={isMenu ? 'group' : 'radiogroup'} aria-label={sheetProps.title}>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            description={option.description}
            leading={option.icon && <IconTile icon={option.icon} tone={option.tone} size="sm" />}
            isSelected={isMenu ? undefined : option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
