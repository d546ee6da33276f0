export const en = {
  offline: 'Offline',
  offlineWaiting_one: 'Offline — {{count}} change waiting',
  offlineWaiting_other: 'Offline — {{count}} changes waiting',
  sending_one: 'Sending {{count}} change…',
  sending_other: 'Sending {{count}} changes…',
  rejected_one: '{{count}} change was not accepted',
  rejected_other: '{{count}} changes were not accepted',
  settled_one: '{{count}} change needs your attention',
  settled_other: '{{count}} changes need your attention',
};

export const fr: typeof en = {
  offline: 'Hors ligne',
  offlineWaiting_one: 'Hors ligne — {{count}} modification en attente',
  offlineWaiting_other: 'Hors ligne — {{count}} modifications en attente',
  sending_one: 'Envoi de {{count}} modification…',
  sending_other: 'Envoi de {{count}} modifications…',
  rejected_one: '{{count}} modification a été refusée',
  rejected_other: '{{count}} modifications ont été refusées',
  settled_one: '{{count}} modification demande votre attention',
  settled_other: '{{count}} modifications demandent votre attention',
};
