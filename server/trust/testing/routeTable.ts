import { SMALL_PNG, type World } from './world';

export interface RouteRow {
  /** With every optional field, and ids from the owner's records. */
  ask(world: World): { params?: Record<string, string>; query?: Record<string, unknown>; body?: unknown };
  /** Signed out, the owner, another employee, an admin, and the owner once disabled. */
  statuses: [number, number, number, number, number];
}

type Statuses = RouteRow['statuses'];
const SIGNED_IN: Statuses = [401, 200, 200, 200, 401];
const OWNER_AND_ADMINS: Statuses = [401, 200, 403, 200, 401];
const ADMINS: Statuses = [401, 403, 403, 200, 401];
const always = (status: number): Statuses => [status, status, status, status, status];

const plain = (statuses: Statuses): RouteRow[] => [{ statuses, ask: () => ({}) }];
const range = (w: World) => ({ from: w.today, to: w.today });
const ownRecord = (idOf: (world: World) => string, query = {}): RouteRow[] => [
  { statuses: OWNER_AND_ADMINS, ask: (w) => ({ params: { id: idOf(w) }, query }) },
];
const posted = (statuses: Statuses, body: (world: World) => object): RouteRow[] => [
  { statuses, ask: (w) => ({ body: body(w) }) },
];
const LISTED_BY_PERSON: RouteRow[] = [
  { statuses: OWNER_AND_ADMINS, ask: (w) => ({ query: { ...range(w), userId: w.owner.id } }) },
  { statuses: SIGNED_IN, ask: (w) => ({ query: range(w) }) },
];
const EXPORT: RouteRow[] = [{ statuses: ADMINS, ask: (w) => ({ query: { ...range(w), lang: 'fr' } }) }];

export const ROUTE_TABLE: Record<string, RouteRow[]> = {
  'GET /health': plain(always(204)),
  // Without an upgrade. Its frames have rows of their own.
  'GET /ws': plain(always(404)),

  // An access token opens none of these.
  'POST /auth/request': posted([204, 204, 204, 204, 404], (w) => ({ email: w.owner.email, locale: 'fr' })),
  'POST /auth/verify': [
    ...posted(always(401), (w) => ({ email: w.owner.email, code: '123456', cookie: true })),
    ...posted(always(401), (w) => ({ token: w.owner.id })),
  ],
  'POST /auth/refresh': posted(always(401), (w) => ({ refreshToken: w.owner.id, cookie: false })),
  'POST /auth/sign-out': posted(always(204), (w) => ({ refreshToken: w.owner.id })),
  'POST /auth/setup/check': posted(always(401), () => ({ token: 'guess' })),
  'POST /auth/setup': posted(always(401), () => ({ token: 'guess', displayName: 'Sample', email: 'a@example.com' })),

  'POST /sync': posted(SIGNED_IN, () => ({ ops: [], epoch: 'earlier' })),
  'GET /me': plain(SIGNED_IN),
  'GET /users': plain(ADMINS),

  'GET /me/work': plain(SIGNED_IN),
  'GET /workdays': LISTED_BY_PERSON,
  'GET /workdays/:id': ownRecord((w) => w.workdayId),
  'GET /calls/:id': ownRecord((w) => w.signedId),
  'GET /calls/:id/report.pdf': ownRecord((w) => w.signedId, { lang: 'fr' }),
  'POST /media/signature': [
    { statuses: [401, 200, 403, 403, 401], ask: (w) => ({ query: { callId: w.callId }, body: SMALL_PNG }) },
  ],
  'GET /media/signature/:id': ownRecord((w) => w.signatureUrl.split('/').at(-1)!),

  'GET /me/schedule': plain(SIGNED_IN),
  'GET /assignments': LISTED_BY_PERSON,
  'GET /schedule/range': LISTED_BY_PERSON,
  'GET /schedule/clients': plain(ADMINS),

  'GET /threads': plain(SIGNED_IN),
  'GET /threads/search': [{ statuses: ADMINS, ask: () => ({ query: { q: 'message', cursor: '9999' } }) }],
  'GET /threads/:id/messages': [
    ...ownRecord((w) => w.owner.id, { after: 0, limit: 10 }),
    ...ownRecord((w) => w.owner.id, { before: 10 }),
  ],

  'GET /team': [{ statuses: ADMINS, ask: (w) => ({ query: { date: w.today } }) }],
  'GET /me/history': [{ statuses: SIGNED_IN, ask: (w) => ({ query: range(w) }) }],
  'GET /team/:id': [{ statuses: ADMINS, ask: (w) => ({ params: { id: w.owner.id }, query: { date: w.today } }) }],
  'GET /export/hours.csv': EXPORT,
  'GET /export/calls.csv': EXPORT,
};

/** The method, address and body of one request to a route such as `GET /calls/:id`. */
export function requestFor(route: string, { params = {}, query = {}, body }: ReturnType<RouteRow['ask']>) {
  const [method, pattern] = route.split(' ');
  const encoded = (value: unknown) =>
    new URLSearchParams({ v: typeof value === 'object' ? JSON.stringify(value) : String(value) }).toString().slice(2);
  const pairs = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  const search = pairs.flatMap(([name, value]) => [value].flat().map((one) => `${name}=${encoded(one)}`)).join('&');
  return [method, `${pattern.replace(/:(\w+)/g, (_, name) => encoded(params[name]))}?${search}`, body] as const;
}
