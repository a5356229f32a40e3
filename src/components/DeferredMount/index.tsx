import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children in a background render, so the rest of the screen is drawn first. */
export function DeferredMount({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
