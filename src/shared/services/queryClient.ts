import { QueryClient } from '@tanstack/react-query';

// By default React Query pauses an offline mutation and replays it later. `always` turns that off.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: 2 },
    mutations: { networkMode: 'always', retry: false },
  },
});
