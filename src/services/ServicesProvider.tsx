import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { loadServices, type Services } from './services';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  apiUrl: string;
  children: ReactNode;
}

/**
 * Renders `children` once stored data is restored, so no screen sees a signed-in driver as a
 * guest. A storage failure is thrown to the nearest error boundary.
 */
export function ServicesProvider({ apiUrl, children }: ServicesProviderProps): ReactNode {
  const platform = usePlatform();
  const [result, setResult] = useState<{ services: Services } | { error: unknown } | null>(null);

  useEffect(() => {
    let isMounted = true;
    let stopServices: (() => void) | undefined;
    loadServices(apiUrl, platform)
      .then((services) => {
        if (isMounted) {
          stopServices = services.start();
          setResult({ services });
        }
      })
      .catch((error: unknown) => setResult({ error }));
    return () => {
      isMounted = false;
      stopServices?.();
    };
  }, [apiUrl, platform]);

  if (!result) {
    return null;
  }
  if ('error' in result) {
    throw result.error;
  }
  return (
    <ServicesContext.Provider value={result.services}>
      <QueryClientProvider client={result.services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider');
  }
  return services;
}
