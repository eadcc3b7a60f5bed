import { useState, type ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { OptionCards } from '../../components/OptionCards';
import { Sheet } from '../../components/sheet/Sheet';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  values: Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current value and opens a sheet of the others. */
export function PreferenceRow<Value extends string>(props: PreferenceRowProps<Value>): ReactNode {
  const { icon, title, values, getLabel, value, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = values.map((optionValue) => ({ value: optionValue, label: getLabel(optionValue) }));

  function selectValue(nextValue: Value): void {
    setIsSheetOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow
        leading={<IconDisc icon={icon} />}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <OptionCards label={title} options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
