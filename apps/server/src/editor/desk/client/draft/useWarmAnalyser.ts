import { useQuery } from '@tanstack/react-query';
import { api } from '../api';

/** Has the server load the analyser while the editor is still reading or pasting. */
export function useWarmAnalyser() {
  useQuery({ queryKey: ['analyser'], queryFn: () => api.analyser.$post(), staleTime: 60_000 });
}
