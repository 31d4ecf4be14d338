/** Returns each pair of adjacent words in `text`, in lower case. */
export function listWordPairs(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}
