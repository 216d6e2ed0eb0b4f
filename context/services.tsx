import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { TableName } from '@/lib/database/database';
import type { Services } from '@/lib/features/services';

declare module '@tanstack/react-query' {
  interface Register {
    /** The tables that a query reads. A committed change to one of them refetches it. */
    queryMeta: { tables: readonly TableName[] };
  }
}

export type Startup =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; services: Services };

export const StartServicesContext = createContext<(() => Promise<Services>) | null>(null);
const ServicesContext = createContext<Services | null>(null);

/** Starts the services that the entry point registered, and reports how far that is. */
export function useStartup(): Startup {
  const startServices = use(StartServicesContext);
  if (!startServices) throw new Error('useStartup requires StartServicesContext');
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const isStarting = startup.status === 'starting';

  useEffect(() => {
    if (!isStarting) return;
    const retry = () => setStartup({ status: 'starting' });
    startServices().then(
      (services) => setStartup({ status: 'ready', services }),
      (error) => setStartup({ status: 'failed', error, retry }),
    );
  }, [isStarting, startServices]);

  return startup;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.database.subscribe((changedTables) => {
        const predicate = ({ meta }: Query) =>
          meta?.tables.some((table) => changedTables.has(table)) ?? false;
        // A screen that opens later must not start from outdated rows, which an edit could save back.
        queryClient.removeQueries({ predicate, type: 'inactive' });
        void queryClient.invalidateQueries({ predicate });
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider');
  return services;
}
