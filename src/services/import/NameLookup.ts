import flatMap from 'lodash-es/flatMap';
import {
  matchByName,
  type NamedCandidate,
  type PrintingQuery,
} from '../../domain/import/matchPrinting';
import { memoizeByText } from '../../domain/import/memoizeByText';
import { listNameVariants, type NameVariant } from '../../domain/import/nameVariants';
import type { SetResolver } from '../../domain/import/SetResolver';
import type { CandidatePrinting, PrintingMatch } from '../../domain/import/types';
import { normalizeName } from '../../domain/normalizeName';
import { FACE_SEPARATOR } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { listAlternativeNames, listCardsByName, listCardsByOracleId } from './candidateQueries';

/** Tokens, art cards and secondary faces repeat the names of real cards, which take precedence. */
const NAME_RANKS = { fullName: 0, frontFace: 1, otherFace: 2, nonPlayablePenalty: 3 };

interface NameTarget {
  oracleId: string;
  cardId: string | null;
  nameRank: number;
}

/** Finds the printings of card names, and keeps what it has loaded for later batches. */
export class NameLookup {
  private readonly targetsByName = new Map<string, NameTarget[]>();
  private readonly printingsByCard = new Map<string, CandidatePrinting[]>();
  private readonly matchesByQuery = new Map<string, PrintingMatch | null>();
  private readonly loadedNames = new Set<string>();
  private readonly listVariants = memoizeByText(listNameVariants);
  private hasAlternativeNames = false;

  constructor(
    private readonly db: Queryable,
    private readonly setResolver: SetResolver,
  ) {}

  async loadNames(names: string[]): Promise<void> {
    const newNames: string[] = [];
    for (const name of names) {
      for (const { normalizedName } of this.listVariants(name)) {
        if (!this.loadedNames.has(normalizedName)) {
          this.loadedNames.add(normalizedName);
          newNames.push(normalizedName);
        }
      }
    }
    if (newNames.length === 0) {
      return;
    }
    await this.loadAlternativeNames();
    for (const { normalizedName, oracleId, printings } of await listCardsByName(
      this.db,
      newNames,
    )) {
      this.addTarget(normalizedName, { oracleId, cardId: null, nameRank: NAME_RANKS.fullName });
      this.printingsByCard.set(oracleId, printings);
    }

    const missingOracleIds = flatMap(newNames, name => this.targetsByName.get(name) ?? [])
      .map(target => target.oracleId)
      .filter(oracleId => !this.printingsByCard.has(oracleId));
    for (const { oracleId, printings } of await listCardsByOracleId(this.db, missingOracleIds)) {
      this.printingsByCard.set(oracleId, printings);
    }
  }

  /** Matches a name that `loadNames` has loaded. A basic land is slow to match, and is repeated. */
  findMatch(query: PrintingQuery): PrintingMatch | null {
    const { name, finish, tcgplayerId } = query.reference;
    const key = `${finish}\0${tcgplayerId}\0${query.collectorNumber}\0${query.setCodes.join()}\0${name}`;
    let match = this.matchesByQuery.get(key);
    if (match === undefined) {
      match = matchByName(query, this.getCandidateGroups(name), this.setResolver);
      this.matchesByQuery.set(key, match);
    }
    return match;
  }

  /** Returns the printings of each variant of a name. */
  private readonly getCandidateGroups = memoizeByText((name: string): NamedCandidate[][] =>
    this.listVariants(name).map(variant => this.listCandidates(variant)),
  );

  private listCandidates({ normalizedName, isNonPlayable }: NameVariant): NamedCandidate[] {
    const candidates: NamedCandidate[] = [];
    for (const { oracleId, cardId, nameRank } of this.targetsByName.get(normalizedName) ?? []) {
      for (const printing of this.printingsByCard.get(oracleId) ?? []) {
        const isNamedPrinting = cardId === null || printing.cardId === cardId;
        if (isNamedPrinting && !(isNonPlayable && printing.isPlayable)) {
          const penalty = printing.isPlayable ? 0 : NAME_RANKS.nonPlayablePenalty;
          candidates.push({ printing, nameRank: nameRank + penalty });
        }
      }
    }
    return candidates;
  }

  private async loadAlternativeNames(): Promise<void> {
    if (this.hasAlternativeNames) {
      return;
    }
    this.hasAlternativeNames = true;
    for (const { name, oracleId, cardId } of await listAlternativeNames(this.db)) {
      [...new Set(name.split(FACE_SEPARATOR))].forEach((faceName, index) => {
        const nameRank = index === 0 ? NAME_RANKS.frontFace : NAME_RANKS.otherFace;
        this.addTarget(normalizeName(faceName), { oracleId, cardId, nameRank });
      });
    }
  }

  private addTarget(normalizedName: string, target: NameTarget): void {
    const targets = this.targetsByName.get(normalizedName) ?? [];
    targets.push(target);
    this.targetsByName.set(normalizedName, targets);
  }
}
