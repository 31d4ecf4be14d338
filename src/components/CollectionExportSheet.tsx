import type { ReactElement } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { formatCount } from '../domain/formatting';
import { exportCollection } from '../services/export/exportFiles';
import { ExportSheet } from './ExportSheet';
import type { SheetProps } from './Sheet';

const FORMATS = [
  {
    value: 'ninepocket',
    label: 'Ninepocket CSV',
    subtitle: 'Everything, for a backup or a spreadsheet',
  },
  { value: 'manabox', label: 'ManaBox CSV', subtitle: 'Without notes' },
  { value: 'moxfield', label: 'Moxfield CSV', subtitle: 'Without locations, notes or currencies' },
] as const;

interface CollectionExportSheetProps extends Pick<SheetProps, 'isVisible' | 'onDismiss'> {
  /** The selected or filtered entries. By default the whole collection. */
  entryIds?: readonly string[];
}

export function CollectionExportSheet({
  entryIds,
  ...sheetProps
}: CollectionExportSheetProps): ReactElement {
  const platform = usePlatform();
  return (
    <ExportSheet
      title={
        entryIds
          ? `Export ${formatCount(entryIds.length, 'entry', 'entries')}`
          : 'Export collection'
      }
      formats={FORMATS}
      createFile={(db, layout, onProgress) =>
        exportCollection(db, { layout, entryIds, currentTime: platform.getTime() }, onProgress)
      }
      {...sheetProps}
    />
  );
}
