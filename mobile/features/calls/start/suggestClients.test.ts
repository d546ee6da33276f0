import { expect, test } from 'vitest';
import { suggestClients } from './suggestClients';

const clients = ['Auto-école du Parc', 'École Jules-Verne', 'L’Œuf d’or'].map((clientName) => ({ clientName }));

test.each([
  ['ECOLE', ['École Jules-Verne', 'Auto-école du Parc']],
  ['jules verne ', ['École Jules-Verne']],
  ["l'oeuf", ['L’Œuf d’or']],
  ['garage', []],
])('“%s” suggests %j', (typed, names) => {
  expect(suggestClients(clients, typed).map((client) => client.clientName)).toEqual(names);
});
