import minBy from 'lodash-es/minBy';
import { selectDefaultPrinting } from '../selectDefaultPrinting';
import type { Finish } from '../types/catalogue';
import { isCommonSpelling } from './nameVariants';
import type { SetResolver } from './SetResolver';
import type { CandidatePrinting, CardReference, PrintingMatch, SourceRow } from './types';

/** A reference with its set and collector number in the catalogue's form. */
export interface PrintingQuery {
  reference: CardReference;
  setCodes: string[];
  collectorNumber: string;
  isTranslated: boolean;
}

/** A printing that a name matches. A lower `nameRank` is a more direct match. */
export interface NamedCandidate {
  printing: CandidatePrinting;
  nameRank: number;
}

/** Turns "#0149", "149/249" and "'149.0" into "149", and "47a/47b" into "47". */
function normalizeCollectorNumber(text: string): string {
  return text
    .toLowerCase()
    .replace(/a\/\d+b$|\s*\/.*|[.,]0+$/, '')
    .replace(/^[#']?0*(?=\w)/, '')
    .replace(/\*$/, '★');
}

export function buildQuery(
  { reference, language }: SourceRow,
  setResolver: SetResolver,
): PrintingQuery {
  return {
    reference,
    setCodes: setResolver.resolveSetCodes(reference),
    collectorNumber: normalizeCollectorNumber(reference.collectorNumber),
    isTranslated: language !== null && language !== 'en',
  };
}

/** Returns the numbers to look up. Some sets give the foil a printing of its own, with a star. */
export function listCollectorNumbers({ reference, collectorNumber }: PrintingQuery): string[] {
  if (collectorNumber === '') {
    return [];
  }
  return reference.finish === 'foil' ? [collectorNumber, `${collectorNumber}★`] : [collectorNumber];
}

/** Apps without an etched finish call it foil. */
function hasFinish({ finishes }: CandidatePrinting, finish: Finish): boolean {
  return finishes.includes(finish) || (finish === 'foil' && finishes.includes('etched'));
}

/** Filters `items`, unless that would leave none. */
function narrowMatches<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const matchingItems = items.filter(predicate);
  return matchingItems.length > 0 ? matchingItems : items;
}

function narrowByFinish(
  printings: CandidatePrinting[],
  finish: Finish | null,
): CandidatePrinting[] {
  return finish ? narrowMatches(printings, printing => hasFinish(printing, finish)) : printings;
}

/** Returns the best of the printings that an id or a number found, if its name agrees. */
export function matchByIdentifier(
  { reference }: PrintingQuery,
  printings: CandidatePrinting[],
): PrintingMatch | null {
  const namedPrintings = printings.filter(
    ({ name }) => reference.name === '' || isCommonSpelling(reference.name, name),
  );
  const [printing] = narrowByFinish(namedPrintings, reference.finish);
  return printing ? { printing, isCertain: true } : null;
}

/** The number without The List's prefix or a variant's suffix: "22" for "CN2-22" and "22s". */
function getBaseNumber(collectorNumber: string): string | undefined {
  return /(\d+)\D*$/.exec(collectorNumber)?.[1];
}

function narrowByNumber(candidates: NamedCandidate[], query: PrintingQuery): NamedCandidate[] {
  // A land may carry its number in the name: "Island (256 Full Art)".
  const collectorNumber =
    query.collectorNumber || /\(0*(\d+)\b[^/]/.exec(query.reference.name)?.[1];
  if (!collectorNumber) {
    return candidates;
  }
  const baseNumber = getBaseNumber(collectorNumber);
  return narrowMatches(
    narrowMatches(
      candidates,
      ({ printing }) => getBaseNumber(printing.collectorNumber) === baseNumber,
    ),
    ({ printing }) => printing.collectorNumber.toLowerCase() === collectorNumber,
  );
}

function selectPrinting(
  candidates: NamedCandidate[],
  { reference }: PrintingQuery,
): PrintingMatch | null {
  const bestRank = minBy(candidates, candidate => candidate.nameRank)?.nameRank;
  const printings = narrowByFinish(
    candidates.filter(({ nameRank }) => nameRank === bestRank).map(({ printing }) => printing),
    reference.finish,
  );
  const printing = selectDefaultPrinting(printings);
  return printing ? { printing, isCertain: printings.length === 1 } : null;
}

function matchInSets(
  candidates: NamedCandidate[],
  query: PrintingQuery,
  setResolver: SetResolver,
): PrintingMatch | null {
  const { reference, setCodes, collectorNumber } = query;
  const tcgplayerId = Number(reference.tcgplayerId);
  const byProductId = candidates.filter(({ printing }) => printing.tcgplayerId === tcgplayerId);
  if (byProductId.length > 0) {
    return selectPrinting(narrowByNumber(byProductId, query), query);
  }
  for (const setCode of setCodes) {
    const inSet = candidates.filter(({ printing }) => printing.setCode === setCode);
    if (inSet.length > 0) {
      return selectPrinting(narrowByNumber(inSet, query), query);
    }
  }
  const inSupplements = candidates.filter(({ printing }) =>
    setResolver.isSupplement(printing.setCode, setCodes),
  );
  const match = selectPrinting(narrowByNumber(inSupplements, query), query);
  if (match && match.printing.isPlayable) {
    match.isCertain &&= match.printing.collectorNumber.toLowerCase() === collectorNumber;
  }
  return match;
}

/**
 * Matches a name, preferring the query's set. `candidateGroups` has the printings of each variant
 * of the name, best variant first.
 */
export function matchByName(
  query: PrintingQuery,
  candidateGroups: NamedCandidate[][],
  setResolver: SetResolver,
): PrintingMatch | null {
  const hasSetEvidence = query.setCodes.length > 0 || query.reference.tcgplayerId !== '';
  for (const candidates of hasSetEvidence ? candidateGroups : []) {
    const match = matchInSets(candidates, query, setResolver);
    if (match) {
      return match;
    }
  }
  const candidates = candidateGroups.find(group => group.length > 0) ?? [];
  // A number without its set only improves the guess, and only for the most direct name.
  const oracleId = minBy(candidates, candidate => candidate.nameRank)?.printing.oracleId;
  const cardCandidates = candidates.filter(({ printing }) => printing.oracleId === oracleId);
  const match = selectPrinting(narrowByNumber(cardCandidates, query), query);
  const isOnlyPrinting = cardCandidates.length === 1 && query.setCodes.length === 0;
  return match && { printing: match.printing, isCertain: isOnlyPrinting };
}
