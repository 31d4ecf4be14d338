/** Like lodash's `memoize`, whose object-based cache is several times slower with many keys. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined && !results.has(text)) {
      result = compute(text);
      results.set(text, result);
    }
    return result as Result;
  };
}
