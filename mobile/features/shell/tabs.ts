import type { Role } from '@domain/accounts/user';
import type { IconName } from '@/components/Icon';
import type { en } from './texts';

export interface Tab {
  /** Its folder under app/. */
  route: string;
  label: keyof typeof en.tabs;
  icon: IconName;
  showsUnread?: boolean;
}

export const tabsOfRole: Record<Role, Tab[]> = {
  employee: [
    { route: 'today', label: 'today', icon: 'today-outline' },
    { route: 'history', label: 'history', icon: 'time-outline' },
    { route: 'messages', label: 'messages', icon: 'chatbubble-outline', showsUnread: true },
    { route: 'profile', label: 'profile', icon: 'person-outline' },
  ],
  admin: [
    { route: 'team', label: 'team', icon: 'people-outline' },
    { route: 'schedule', label: 'schedule', icon: 'calendar-outline' },
    { route: 'conversations', label: 'conversations', icon: 'chatbubbles-outline', showsUnread: true },
    { route: 'admin-profile', label: 'profile', icon: 'person-outline' },
  ],
};
