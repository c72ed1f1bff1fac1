import { QueryClient } from '@tanstack/react-query';

// The HTTP client already retries, and a mutation made offline should fail at once, not wait.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
