import { checkUploadSize, Refusal, type RefusalBody, type UploadKind } from '@hansojeol/study';
import { QueryClient, queryOptions } from '@tanstack/react-query';
import { hc, parseResponse } from 'hono/client';
import type { DeskApi } from '../api/deskApi';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

const unreachable = (cause: unknown): never => {
  throw new Refusal('unavailable', '서버에 연결할 수 없어요.', { cause });
};

/** Every failure becomes a Refusal, whose message is fit to show. */
async function send(...request: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...request).catch(unreachable);
  if (response.ok) return response;
  const { error }: Partial<RefusalBody> = await response.json().catch(unreachable);
  if (!error) return unreachable(response);
  if (error.code === 'unauthenticated') setEditor(null);
  throw new Refusal(error.code, error.message);
}

export const api = hc<DeskApi>('/desk/api', { fetch: send });

/** Request options that send `body` as is. Throws if it exceeds the limit for `kind`. */
export function prepareUpload(kind: UploadKind, body: string | File) {
  checkUploadSize(kind, new Blob([body]).size);
  return {
    init: { body },
    headers: { 'Content-Type': body instanceof File ? 'application/octet-stream' : 'text/plain' },
  };
}

export const sessionQuery = queryOptions({
  queryKey: ['session'],
  queryFn: () => parseResponse(api.session.$get()),
});

export function setEditor(editor: string | null) {
  queryClient.setQueryData(sessionQuery.queryKey, { editor });
}

export const draftsQuery = queryOptions({
  queryKey: ['drafts'],
  queryFn: () => parseResponse(api.drafts.$get()),
});

export const searchQuery = (q: string) =>
  queryOptions({
    queryKey: ['songs', q],
    queryFn: () => parseResponse(api.search.$get({ query: { q } })),
    enabled: q !== '',
  });
