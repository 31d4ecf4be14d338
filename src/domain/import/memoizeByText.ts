/** Like lodash's `memoize`, whose object-based cache is several times slower with many keys. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    if (!results.has(text)) {
      results.set(text, compute(text));
    }
    return results.get(text) as Result;
  };
}
