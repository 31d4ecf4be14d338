import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { computeFingerprint } from '../domain/import/fingerprint';
import { replaceRows } from '../domain/import/importRows';
import { validateFileSize } from '../domain/import/parseFile';
import type { ImportRow, ParseOptions, ProgressCallback } from '../domain/import/types';
import { selectDefaultPrinting } from '../domain/selectDefaultPrinting';
import type { PrintingSummary } from '../domain/types/catalogue';
import { getPrintingSummaries } from '../services/catalogue/printingQueries';
import { searchCards } from '../services/catalogue/searchCards';
import { cards, printings } from '../services/database/schema/catalogue';
import { imports } from '../services/database/schema/imports';
import { listImports, type ImportRecord } from '../services/import/importHistory';
import {
  previewImport,
  type ImportPreview,
  type PreviewRequest,
} from '../services/import/previewImport';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useProgressTask, type ProgressTask } from './useProgressTask';

interface ImportSource {
  /** Null for pasted text. */
  fileName: string | null;
  text: string;
  options?: ParseOptions;
}

export interface ImportDraft extends ImportSource, ImportPreview {
  /** Identifies the rows as they were read, before the user's corrections. */
  fingerprint: string;
  isEdited: boolean;
}

interface ImportDraftControls {
  draft: ImportDraft | null;
  task: ProgressTask;
  readFile(): Promise<void>;
  readText(text: string): void;
  answerAmbiguity(options: ParseOptions): void;
  changeRows(rows: ImportRow[]): void;
  discardDraft(): void;
}

/** Holds the preview of a file or pasted text, with the user's corrections. */
export function useImportDraft(target: PreviewRequest['target']): ImportDraftControls {
  const { database } = useServices();
  const platform = usePlatform();
  const task = useProgressTask(
    "Couldn't read this file. Save it as “CSV UTF-8” or plain text and try again.",
  );
  const [draft, setDraft] = useState<ImportDraft | null>(null);

  async function loadDraft(source: ImportSource, onProgress: ProgressCallback): Promise<void> {
    const preview = await previewImport(database.reader, { ...source, target }, onProgress);
    setDraft({
      ...source,
      ...preview,
      fingerprint: computeFingerprint(preview.rows),
      isEdited: false,
    });
  }

  return {
    draft,
    task,
    async readFile() {
      await task.runTask(async onProgress => {
        const file = await platform.pickFile();
        if (file) {
          validateFileSize(file.byteCount);
          await loadDraft({ fileName: file.fileName, text: await file.readText() }, onProgress);
        }
      });
    },
    readText(text) {
      void task.runTask(onProgress => loadDraft({ fileName: null, text }, onProgress));
    },
    answerAmbiguity(answer) {
      if (draft) {
        const { fileName, text, options } = draft;
        const source = { fileName, text, options: { ...options, ...answer } };
        void task.runTask(onProgress => loadDraft(source, onProgress));
      }
    },
    changeRows(rows) {
      setDraft(
        current => current && { ...current, rows: replaceRows(current.rows, rows), isEdited: true },
      );
    },
    discardDraft: () => setDraft(null),
  };
}

export function useImports(): UseQueryResult<ImportRecord[]> {
  return useDatabaseQuery({ queryKey: ['imports'], tables: [imports], queryFn: listImports });
}

/** Returns the default printing of each card that `query` finds. */
export function useCardMatches(query: string): UseQueryResult<PrintingSummary[]> {
  return useDatabaseQuery({
    queryKey: ['importCardMatches', query],
    tables: [cards],
    keepsPreviousData: true,
    queryFn: async db =>
      (await searchCards(db, query)).flatMap(
        result => selectDefaultPrinting(result.printings) ?? [],
      ),
  });
}

/** Loads a preview row's picture and set symbol, which matching leaves out to stay fast. */
export function useRowPrinting({ printing }: ImportRow): PrintingSummary | null | undefined {
  const cardId = printing?.cardId ?? '';
  return useDatabaseQuery({
    queryKey: ['importRowPrinting', cardId],
    tables: [printings],
    queryFn: async db => (await getPrintingSummaries(db, [cardId])).get(cardId) ?? null,
  }).data;
}
