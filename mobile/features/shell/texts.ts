import type { Translation } from '@/i18n/translation';

export const en = {
  tabs: {
    today: 'Today',
    history: 'History',
    messages: 'Messages',
    profile: 'Profile',
    team: 'Team',
    schedule: 'Schedule',
    conversations: 'Conversations',
  },
  tabUnread_one: '{{tab}}, {{count}} unread',
  tabUnread_other: '{{tab}}, {{count}} unread',
  notFoundTitle: 'Page not found',
  notFoundText: 'This link leads nowhere in the app. It may be old or incomplete.',
  goHome: 'Go to the home screen',
};

export const fr: Translation<typeof en> = {
  tabs: {
    today: 'Aujourd’hui',
    history: 'Historique',
    messages: 'Messages',
    profile: 'Profil',
    team: 'Équipe',
    schedule: 'Planning',
    conversations: 'Conversations',
  },
  tabUnread_one: '{{tab}}, {{count}} non lu',
  tabUnread_other: '{{tab}}, {{count}} non lus',
  notFoundTitle: 'Page introuvable',
  notFoundText: 'Ce lien ne mène à aucun écran. Il est peut-être ancien ou incomplet.',
  goHome: 'Revenir à l’accueil',
};
