import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

export const MIXED_COLLECTION = [
  'Binder Name,Binder Type,Name,Set code,Collector number,Foil,Quantity,Condition,Language,Rarity',
  'Trade binder,binder,"Sheoldred, the Apocalypse",DMU,107,normal,2,near_mint,en,mythic',
  'Trade binder,binder,Rhystic Study,WOT,25,foil,1,excellent,de,mythic',
  'Bulk box,binder,Lightning Bolt,M11,149,normal,4,near_mint,en,common',
  'Bulk box,binder,Sol Ring,,,normal,1,near_mint,en,uncommon',
  'Bulk box,binder,Counterspel,,,normal,3,near_mint,en,common',
  'Bulk box,binder,Opt,ELD,59,normal,1,chewed,en,common',
  'Wishes,list,Black Lotus,LEA,232,normal,1,near_mint,en,rare',
].join('\n');

export const MIXED_DECKLIST = [
  'Commander',
  '1 Ragavan, Nimble Pilferer (MH2) 138',
  '',
  'Deck',
  '1 Lightning Bolt (M11) 149',
  '1 Sol Ring',
  '',
  'Sideboard',
  '2 Shock',
  '',
  'Maybeboard',
  '1 Opt',
].join('\n');

export async function openCollectionImport(app: AppDriver) {
  await app.getButton('Settings').click();
  await app.getButton(/^Import from another app/).click();
}

export async function openDeckImport(app: AppDriver) {
  await app.openTab('Decks');
  await app.getButton('Import a deck').click();
}

export async function chooseFile(app: AppDriver, name: string, text: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses "Share file" in an export sheet and returns the text of the shared file. */
export async function shareFile(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.getButton('Share file').click();
  return readFile(await (await download).path(), 'utf8');
}
