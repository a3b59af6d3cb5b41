import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // A hotspot with no internet counts as offline, yet reaches the server: always try.
  const always = {networkMode: 'always', retry: false} as const;
  return new QueryClient({
    defaultOptions: {queries: always, mutations: always},
  });
}
