import groupBy from 'lodash-es/groupBy';
import type { NamedCandidate } from '../../domain/import/matchPrinting';
import { memoizeByText } from '../../domain/import/memoizeByText';
import { listNameVariants } from '../../domain/import/nameVariants';
import type { CandidatePrinting } from '../../domain/import/types';
import { normalizeName } from '../../domain/normalizeName';
import { FACE_SEPARATOR } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import {
  listAlternativeNames,
  listCandidatesByOracleId,
  listCardsByName,
} from './candidateQueries';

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
  private readonly loadedNames = new Set<string>();
  private readonly listVariants = memoizeByText(listNameVariants);
  private hasAlternativeNames = false;

  constructor(private readonly db: Queryable) {}

  async loadNames(names: string[]): Promise<void> {
    const normalizedNames = new Set(
      names.flatMap(name => this.listVariants(name)).map(variant => variant.normalizedName),
    );
    const newNames = [...normalizedNames].filter(name => !this.loadedNames.has(name));
    if (newNames.length === 0) {
      return;
    }
    newNames.forEach(name => this.loadedNames.add(name));
    await this.loadAlternativeNames();
    for (const { normalizedName, oracleId } of await listCardsByName(this.db, newNames)) {
      this.addTarget(normalizedName, { oracleId, cardId: null, nameRank: NAME_RANKS.fullName });
    }

    const oracleIds = newNames
      .flatMap(name => this.targetsByName.get(name) ?? [])
      .map(target => target.oracleId)
      .filter(oracleId => !this.printingsByCard.has(oracleId));
    const printings = await listCandidatesByOracleId(this.db, oracleIds);
    for (const [oracleId, group] of Object.entries(groupBy(printings, 'oracleId'))) {
      this.printingsByCard.set(oracleId, group);
    }
  }

  /** Returns the printings of each variant of a name that `loadNames` has loaded. */
  readonly getCandidateGroups = memoizeByText((name: string): NamedCandidate[][] =>
    this.listVariants(name).map(({ normalizedName, isNonPlayable }) =>
      (this.targetsByName.get(normalizedName) ?? [])
        .flatMap(target => this.listTargetCandidates(target))
        .filter(({ printing }) => !(isNonPlayable && printing.isPlayable)),
    ),
  );

  private listTargetCandidates({ oracleId, cardId, nameRank }: NameTarget): NamedCandidate[] {
    return (this.printingsByCard.get(oracleId) ?? [])
      .filter(printing => cardId === null || printing.cardId === cardId)
      .map(printing => ({
        printing,
        nameRank: nameRank + (printing.isPlayable ? 0 : NAME_RANKS.nonPlayablePenalty),
      }));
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
