import { prepareCandidate, type Candidate, type CandidateRows } from './candidate';
import type { FrameReading } from './frameReading';
import type { SetDirectory } from './SetDirectory';

/** The printings that carry `number` in one of `setCodes`. */
export interface CollectorLineQuery {
  setCodes: string[];
  number: string;
}

/** Read access to the catalogue. Only titles are held in memory; the rest is read for a few cards at a time. */
export interface CandidateSource {
  loadCandidates(normalizedNames: string[]): Promise<CandidateRows[]>;
  /** Returns the `normalizedName` of each card that has a printing with the collector line. */
  findNames(query: CollectorLineQuery): Promise<string[]>;
}

const MAX_CACHE_SIZE = 100;
const MAX_COLLECTOR_LINE_NAME_COUNT = 12;

function storeInCache<Value>(cache: Map<string, Value>, key: string, value: Value): void {
  cache.delete(key);
  cache.set(key, value);
  for (const oldestKey of cache.keys()) {
    if (cache.size <= MAX_CACHE_SIZE) {
      break;
    }
    cache.delete(oldestKey);
  }
}

/** Loads the cards that a frame suggests. A card that stays in view is read from the source once. */
export class CandidateFinder {
  private readonly candidateCache = new Map<string, Candidate>();
  private readonly nameCache = new Map<string, string[]>();

  constructor(
    private readonly source: CandidateSource,
    private readonly sets: SetDirectory,
  ) {}

  async findCandidates(reading: FrameReading): Promise<Candidate[]> {
    const names = new Set([
      ...reading.titleMatches.map(match => match.normalizedName),
      ...(await this.findNamesByCollectorLine(reading)),
      ...reading.mentionedNames,
    ]);
    const uncachedNames = [...names].filter(name => !this.candidateCache.has(name));
    const candidates = [...names].flatMap(name => this.candidateCache.get(name) ?? []);
    if (uncachedNames.length > 0) {
      candidates.push(...(await this.source.loadCandidates(uncachedNames)).map(prepareCandidate));
    }
    candidates.forEach(candidate =>
      storeInCache(this.candidateCache, candidate.normalizedName, candidate),
    );
    return candidates;
  }

  private async findNamesByCollectorLine({ footer }: FrameReading): Promise<string[]> {
    const setCodes = this.sets.findSetCodes(footer);
    const names: string[] = [];
    for (const { number } of setCodes.length > 0 ? footer.numbers : []) {
      const cacheKey = `${setCodes.join()}/${number}`;
      const found =
        this.nameCache.get(cacheKey) ?? (await this.source.findNames({ setCodes, number }));
      storeInCache(this.nameCache, cacheKey, found);
      names.push(...found);
    }
    return names.slice(0, MAX_COLLECTOR_LINE_NAME_COUNT);
  }
}
