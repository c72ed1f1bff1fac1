import type { Song, WordReport } from '@hansojeol/study';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notify, notifyFailure } from '../components/notify';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';

const useToken = () => useAppSelector(state => state.account.session?.token ?? '');

/** The songs that this learner asked for. A change shows at once and is taken back if it fails. */
export function useSongRequests() {
  const { backend } = useServices();
  const token = useToken();
  const client = useQueryClient();
  const queryKey = ['requests', token];

  const { data: songs = [], refetch } = useQuery({
    queryKey,
    queryFn: () => backend.requestedSongs(token),
    enabled: token !== '',
  });

  const { mutate: setRequested } = useMutation({
    scope: { id: 'requests' },
    mutationFn: ({ song, isRequested }: { song: Song; isRequested: boolean }) =>
      backend.setRequested(token, song.id, isRequested),
    async onMutate({ song, isRequested }) {
      await client.cancelQueries({ queryKey });
      const others = songs.filter(({ id }) => id !== song.id);
      client.setQueryData(queryKey, isRequested ? [...others, song] : others);
      return songs;
    },
    onError(error, _, before) {
      client.setQueryData(queryKey, before);
      notifyFailure(error);
    },
  });

  return { songs, refetch, setRequested };
}

export function useWordReport() {
  const { backend } = useServices();
  const token = useToken();
  return useMutation({
    mutationFn: (report: WordReport) => backend.reportWord(token, report),
    onSuccess: () => notify('알려 주셔서 고마워요. 확인하고 고칠게요.'),
    onError: notifyFailure,
  });
}
