import { FACE_SEPARATOR } from '../types/catalogue';
import { getSimilarity, toMatchKey } from './similarity';

/** `front`: the name or its first face. `secondary`: another face. `alternative`: a printing's own title. */
type TitleKind = 'front' | 'secondary' | 'alternative';

interface IndexedTitle {
  /** `toMatchKey` of the title. */
  key: string;
  /** `Card.normalizedName` of the cards that carry the title. */
  normalizedName: string;
  kind: TitleKind;
}

export interface TitleMatch extends IndexedTitle {
  /** 0 to 1, where 1 is an equal key. */
  similarity: number;
}

const MIN_SIMILARITY = 0.6;
/** Nearly every shorter text is an edit or two from some title. */
const MIN_FUZZY_LENGTH = 4;
/** Number of titles, taken by shared trigrams, whose edit distance is computed. */
const SHORTLIST_LENGTH = 16;
const MIN_SHARED_TRIGRAM_COUNT = 2;
/** The commonest trigrams of a query cost the most and say the least, so they are left out. */
const MAX_VISITED_POSTING_COUNT = 3000;
/** Longer text is no title. The limit also bounds the time of a query. */
const MAX_QUERY_LENGTH = 160;
/** Text of at least this length may be the beginning of a title that glare cuts off. */
const MIN_PREFIX_LENGTH = 8;
/** The similarity of a prefix rises from the first value to the second with the share of the title that it covers. */
const PREFIX_SIMILARITY_RANGE = [0.55, 0.95] as const;
const TRIGRAM_HASH_MASK = 0x7fff;

/** Hashes each trigram of `key`, padded at both ends, to 5 bits a character. */
function hashTrigrams(key: string): number[] {
  const { length } = key;
  const hashes = new Array<number>(length);
  let hash = key.charCodeAt(0) & 31;
  for (let index = 0; index < length; index++) {
    hash = ((hash << 5) | (key.charCodeAt(index + 1) & 31)) & TRIGRAM_HASH_MASK;
    hashes[index] = hash;
  }
  return hashes;
}

function getTitleSimilarity(queryKey: string, titleKey: string): number {
  const similarity = getSimilarity(queryKey, titleKey);
  if (queryKey.length < MIN_PREFIX_LENGTH || queryKey.length >= titleKey.length) {
    return similarity;
  }
  const prefixSimilarity = getSimilarity(queryKey, titleKey.slice(0, queryKey.length));
  const [lower, upper] = PREFIX_SIMILARITY_RANGE;
  const factor = lower + ((upper - lower) * queryKey.length) / titleKey.length;
  return Math.max(similarity, prefixSimilarity * factor);
}

/** Finds card titles by approximate text, through an inverted index of trigrams. */
export class TitleIndex {
  private readonly titles: IndexedTitle[] = [];
  private readonly postings = new Array<number[] | undefined>(TRIGRAM_HASH_MASK + 1).fill(
    undefined,
  );

  /** Indexes each face of a card's `name`. */
  addName(name: string, normalizedName: string): void {
    name.split(FACE_SEPARATOR).forEach((face, faceIndex) => {
      this.addTitle(face, normalizedName, faceIndex === 0 ? 'front' : 'secondary');
    });
  }

  /** Indexes each face of a printing's flavor name or printed name. */
  addAlternativeName(name: string, normalizedName: string): void {
    for (const face of name.split(FACE_SEPARATOR)) {
      this.addTitle(face, normalizedName, 'alternative');
    }
  }

  /** Returns the titles that resemble `text`, most similar first. */
  findMatches(text: string): TitleMatch[] {
    const key = toMatchKey(text);
    if (key.length > MAX_QUERY_LENGTH) {
      return [];
    }
    if (key.length < MIN_FUZZY_LENGTH) {
      return this.findExactMatches(text);
    }
    return this.listBySharedTrigrams(key)
      .flatMap(title => {
        const similarity = getTitleSimilarity(key, title.key);
        return similarity >= MIN_SIMILARITY ? { ...title, similarity } : [];
      })
      .sort((first, second) => second.similarity - first.similarity);
  }

  /** Returns the titles whose key equals that of `text`, at a fraction of the cost of `findMatches`. */
  findExactMatches(text: string): TitleMatch[] {
    const key = toMatchKey(text);
    const [rarestPosting = []] = this.listPostingsByLength(key);
    const matches: TitleMatch[] = [];
    for (const titleId of new Set(rarestPosting)) {
      const title = this.titles[titleId];
      if (title?.key === key) {
        matches.push({ ...title, similarity: 1 });
      }
    }
    return matches;
  }

  private addTitle(title: string, normalizedName: string, kind: TitleKind): void {
    const key = toMatchKey(title);
    const titleId = this.titles.push({ key, normalizedName, kind }) - 1;
    const { postings } = this;
    const hashes = hashTrigrams(key);
    // A trigram that a title repeats is listed twice, which costs less than checking for it.
    for (let index = hashes.length - 1; index >= 0; index--) {
      (postings[hashes[index] as number] ??= []).push(titleId);
    }
  }

  private listPostingsByLength(key: string): number[][] {
    return [...new Set(hashTrigrams(key))]
      .map(hash => this.postings[hash] ?? [])
      .sort((first, second) => first.length - second.length);
  }

  private listBySharedTrigrams(key: string): IndexedTitle[] {
    const sharedCounts = new Uint16Array(this.titles.length);
    const titleIds: number[] = [];
    let visitedCount = 0;
    for (const posting of this.listPostingsByLength(key)) {
      if (visitedCount > MAX_VISITED_POSTING_COUNT) {
        break;
      }
      const { length } = posting;
      visitedCount += length;
      // An indexed loop is several times faster than an iterator in an interpreter.
      for (let index = 0; index < length; index++) {
        const titleId = posting[index] as number;
        if (++(sharedCounts[titleId] as number) === MIN_SHARED_TRIGRAM_COUNT) {
          titleIds.push(titleId);
        }
      }
    }

    const shortlist: { title: IndexedTitle; overlap: number }[] = [];
    let minOverlap = 0;
    for (const titleId of titleIds) {
      const title = this.titles[titleId] as IndexedTitle;
      const overlap = (sharedCounts[titleId] as number) / (key.length + title.key.length);
      if (overlap > minOverlap) {
        let position = shortlist.length;
        while (position > 0 && (shortlist[position - 1]?.overlap ?? 0) < overlap) {
          position--;
        }
        shortlist.splice(position, 0, { title, overlap });
        if (shortlist.length > SHORTLIST_LENGTH) {
          minOverlap = shortlist.pop()?.overlap ?? 0;
        }
      }
    }
    return shortlist.map(({ title }) => title);
  }
}
