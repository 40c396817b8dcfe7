import { SECOND_MS } from '@boothline/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

import type { Services } from '../services/createServices';

const ServicesContext = createContext<Services | null>(null);

/** Listeners keep data fresh and the user retries, so nothing refetches or waits for a network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data without a listener is dropped, so that a reopened screen never starts from old data.
      queries: { staleTime: Infinity, gcTime: SECOND_MS, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
