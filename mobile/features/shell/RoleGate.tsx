import type { Role } from '@domain/accounts/user';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/store/hooks';
import { HomeRedirect } from './HomeRedirect';

/** Sends anybody else to their own home. It spares them a refusal; the server is what guards the data. */
export function RoleGate({ only, children }: { only: Role; children: ReactNode }): ReactNode {
  const role = useAppSelector((state) => state.session.user?.role);
  return role === only ? children : <HomeRedirect />;
}
