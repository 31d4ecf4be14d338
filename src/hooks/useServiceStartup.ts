import { useEffect, useState } from 'react';
import type { Platform } from '../platform/platform';
import { createServices, type Services } from '../services/createServices';

type ServiceStartup =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown; retry(): void };

/** Opens the database and starts the services for the lifetime of the calling component. */
export function useServiceStartup(platform: Platform): ServiceStartup {
  const [startup, setStartup] = useState<ServiceStartup>({ status: 'starting' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    const pendingServices = createServices(platform).then(
      services => {
        setStartup({ status: 'ready', services });
        return services;
      },
      (error: unknown) => {
        platform.crashReporter.recordError(error);
        platform.hideSplashScreen();
        setStartup({ status: 'failed', error, retry: () => setAttemptNumber(attemptNumber + 1) });
        return null;
      },
    );
    return () => void pendingServices.then(services => services?.stop());
  }, [platform, attemptNumber]);

  return startup;
}
