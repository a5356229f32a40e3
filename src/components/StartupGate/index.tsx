import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppStores } from '../../hooks/useStores';

/** Keeps the launch screen up until the stores have loaded. A storage failure goes to the error boundary. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const stores = useAppStores();
  const { hideLaunchScreen } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    stores
      .start()
      .then(() => setIsLoaded(true), showBoundary)
      .finally(hideLaunchScreen);
  }, [stores, showBoundary, hideLaunchScreen]);

  return isLoaded ? children : null;
}
