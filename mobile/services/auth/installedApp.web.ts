import { openURL } from 'expo-linking';
import { LINK_PAGE } from '@domain/accounts/signIn';

const open = (token: string): Promise<unknown> =>
  openURL(`fieldservicestaff:/${LINK_PAGE}?token=${encodeURIComponent(token)}`);

export const openInInstalledApp = window.matchMedia('(pointer: coarse)').matches ? open : undefined;
