import type { User } from '@domain/accounts/user';
import type { Href } from 'expo-router';

export function homeOf(user: User | undefined): Href {
  if (!user) return '/sign-in';
  return user.role === 'admin' ? '/team' : '/today';
}
