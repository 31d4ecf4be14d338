import type { ReactElement } from 'react';
import { exportWantedList } from '../services/export/exportFiles';
import { ExportSheet } from './ExportSheet';
import type { SheetProps } from './Sheet';

const FORMATS = [
  {
    value: 'remaining',
    label: 'Still to get',
    subtitle: "The copies you don't own yet, for a shop or a trade",
  },
  { value: 'all', label: 'The whole list', subtitle: 'Including the cards you have acquired' },
] as const;

export function WantedExportSheet(
  props: Pick<SheetProps, 'isVisible' | 'onDismiss'>,
): ReactElement {
  return (
    <ExportSheet
      title="Export wanted list"
      formats={FORMATS}
      isCopyable
      createFile={exportWantedList}
      {...props}
    />
  );
}
