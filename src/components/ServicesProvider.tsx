import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { ServicesContext } from '../context/ServicesContext';
import { createQueryClient, invalidateQueriesOnWrite } from '../hooks/queryClient';
import { useStore } from '../hooks/useStore';
import type { Services } from '../services/createServices';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services and a query cache. Each account gets a new cache and a new component tree. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const session = useStore(services.session.state);
  return (
    <ServicesContext value={services}>
      <AccountScope
        key={session.status === 'signedOut' ? null : session.userId}
        services={services}
      >
        {children}
      </AccountScope>
    </ServicesContext>
  );
}

function AccountScope({ services, children }: ServicesProviderProps): ReactElement {
  const { crashReporter } = usePlatform();
  const [queryClient] = useState(() => createQueryClient(crashReporter.recordError));
  useEffect(
    () => invalidateQueriesOnWrite(queryClient, services.database),
    [queryClient, services],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
