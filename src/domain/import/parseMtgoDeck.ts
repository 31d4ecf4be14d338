import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { UserError } from '../UserError';
import { parseQuantity } from './numbers';
import { createProblem, createSourceRow, ZERO_QUANTITY } from './sourceRows';
import { parseBoolean } from './terms';
import type { ParsedFile, SourceRow } from './types';

/** The bit of `Annotation` that Magic Online sets on a commander. */
const COMMANDER_FLAG = 0x1000000;

type CardsElement = Partial<Record<'name' | 'quantity' | 'sideboard' | 'annotation', string>>;

function convertElement(element: CardsElement, index: number): SourceRow {
  const { name = '', quantity = '', sideboard = '', annotation } = element;
  const row = createSourceRow(index + 1, `${quantity} ${name}`);
  row.reference.name = name;
  row.quantity = parseQuantity(quantity) ?? null;
  if (row.quantity === null) {
    row.exclusion = createProblem(`“${quantity}” isn't a clear number of copies.`);
  } else if (row.quantity === 0) {
    row.exclusion = ZERO_QUANTITY;
  }
  if (parseBoolean(sideboard)) {
    row.section = Number(annotation) & COMMANDER_FLAG ? 'commander' : 'side';
  } else {
    row.section = 'main';
  }
  return row;
}

/** Parses a Magic Online .dek file. A row's `lineNumber` is the position of its element. */
export function parseMtgoDeck(text: string): ParsedFile {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new UserError(
      `This deck file is damaged at line ${validation.err.line}. Export it again.`,
    );
  }
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
    removeNSPrefix: true,
    transformTagName: name => name.toLowerCase(),
    transformAttributeName: name => name.toLowerCase(),
    isArray: name => name === 'cards',
  });
  const { deck } = parser.parse(text) as { deck?: { cards?: CardsElement[] } };
  if (!deck?.cards) {
    throw new UserError('This is an XML or web page file, but not a Magic Online deck.');
  }
  return { rows: deck.cards.map(convertElement), deckName: null, ambiguity: null, notices: [] };
}
