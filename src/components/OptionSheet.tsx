import type { ReactElement } from 'react';
import type { ListRowProps } from './ListRow';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> extends Pick<ListRowProps, 'subtitle' | 'icon' | 'leading'> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'description' | 'onDismiss'
> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** Builds the options for `values` from a table of labels. */
export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}

/** A single choice from a short list. Choosing dismisses the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isPadded={false} {...sheetProps}>
      {options.map(({ value, label, ...rowProps }) => (
        <OptionRow
          key={String(value)}
          isSelected={value === selectedValue}
          title={label}
          onPress={() => {
            sheetProps.onDismiss();
            onSelect(value);
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
