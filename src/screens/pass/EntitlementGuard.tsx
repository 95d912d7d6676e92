import type { ReactNode } from 'react';
import { useEntitlement } from '../../hooks/useEntitlement';

export interface EntitlementGuardProps {
  /** The locked preview. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Renders its children only while the Trip Pass is active, and nothing until that is known. */
export function EntitlementGuard({ fallback, children }: EntitlementGuardProps): ReactNode {
  const entitlement = useEntitlement();
  if (entitlement === null) {
    return null;
  }
  return entitlement.state === 'active' ? children : fallback;
}
