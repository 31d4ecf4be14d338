import type { ApiClient, ApiSchemas } from '../api/apiClient';

export type DownloadManifest = ApiSchemas['DownloadManifest'];
export type PageReference = ApiSchemas['PageReference'];
export type SearchResponse = ApiSchemas['SearchResponse'];

const MANIFEST_TIMEOUT_MS = 10_000;
const PAGE_TIMEOUT_MS = 30_000;
const SEARCH_TIMEOUT_MS = 4000;

export function fetchManifest(
  api: ApiClient,
  since: number,
  signal?: AbortSignal,
): Promise<DownloadManifest> {
  return api.request(
    client => client.GET('/catalogue/download', { params: { query: { since } } }),
    {
      timeoutMs: MANIFEST_TIMEOUT_MS,
      signal,
    },
  );
}

/** Returns the page as unparsed JSON: SQLite parses it much faster than Hermes. */
export function fetchPage(
  api: ApiClient,
  { since, version }: DownloadManifest,
  { kind, firstKey, lastKey }: PageReference,
  signal?: AbortSignal,
): Promise<string> {
  const params = { path: { kind }, query: { since, version, firstKey, lastKey } };
  return api.request(
    client => client.GET('/catalogue/download/{kind}', { params, parseAs: 'text' }),
    { timeoutMs: PAGE_TIMEOUT_MS, signal },
  );
}

export function fetchSearchResults(api: ApiClient, query: string): Promise<SearchResponse> {
  return api.request(
    client => client.GET('/catalogue/search', { params: { query: { q: query } } }),
    {
      timeoutMs: SEARCH_TIMEOUT_MS,
    },
  );
}
