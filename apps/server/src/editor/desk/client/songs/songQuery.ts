import { queryOptions } from '@tanstack/react-query';
import { parseResponse, type InferResponseType } from 'hono/client';
import { api, queryClient } from '../api';

export type SongHistory = InferResponseType<(typeof api.songs)[':id']['$get']>;

export const songQuery = (id: string) =>
  queryOptions({
    queryKey: ['song', id],
    queryFn: () => parseResponse(api.songs[':id'].$get({ param: { id } })),
    gcTime: 0,
  });

export const reloadSong = (id: string) => queryClient.invalidateQueries(songQuery(id));
