import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/store/hooks';
import { homeOf } from './homeOf';

export function HomeRedirect(): ReactElement {
  const user = useAppSelector((state) => state.session.user);
  return <Redirect href={homeOf(user)} />;
}
