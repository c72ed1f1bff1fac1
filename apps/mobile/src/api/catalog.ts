import type { ReleaseQuery } from '@hansojeol/study';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { cachedSong, fetchSong } from '../store/actions/songs';

export function useSongSearch(query: string) {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['search', query],
    queryFn: ({ signal }) => backend.searchSongs(query, signal),
    placeholderData: keepPreviousData,
    staleTime: 5000,
  });
}

export function useNewSongs() {
  const { backend } = useServices();
  return useQuery({ queryKey: ['new songs'], queryFn: () => backend.newSongs() });
}

/** The cached copy at once, and the server's behind it. */
export function useSong(id: string) {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: ['song', id],
    queryFn: ({ signal }) => dispatch(fetchSong(id, signal)),
    initialData: () => dispatch(cachedSong(id)),
    initialDataUpdatedAt: 0,
    // The phone's storage is the one cache, so that a take-down has one copy to replace.
    gcTime: 0,
    refetchOnReconnect: 'always',
  });
}

export function useReleases(range: ReleaseQuery) {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: ['releases', range],
    queryFn: ({ pageParam, signal }) => backend.releases({ ...range, after: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  });
}
