import type { ReactElement } from 'react';
import { exportDeck } from '../services/export/exportFiles';
import { ExportSheet } from './ExportSheet';
import type { SheetProps } from './Sheet';

const FORMATS = [
  {
    value: 'arena',
    label: 'Arena',
    subtitle: 'With printings and sections; most deck sites read it',
  },
  {
    value: 'mtgo',
    label: 'Magic Online',
    subtitle: 'Names only, with the commander in the sideboard',
  },
] as const;

interface DeckExportSheetProps extends Pick<SheetProps, 'isVisible' | 'onDismiss'> {
  deckId: string;
}

export function DeckExportSheet({ deckId, ...sheetProps }: DeckExportSheetProps): ReactElement {
  return (
    <ExportSheet
      title="Export deck"
      formats={FORMATS}
      isCopyable
      createFile={(db, format) => exportDeck(db, deckId, format)}
      {...sheetProps}
    />
  );
}
