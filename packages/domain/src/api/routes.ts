import { ROLES, type Role } from '../model';

/** `public` needs no token. `account` is anyone signed in, with or without a role. */
export type Audience = 'public' | 'account' | readonly Role[];

const ADMIN = ['admin'] as const;
const STAFF = ROLES.filter((role) => role !== 'dealer');
const QUALITY = ['production', 'admin'] as const;
const FIELD = ['technician', 'admin'] as const;
const FREIGHT = ['shipping', 'admin'] as const;
const DELIVERY = ['dealer', ...FREIGHT] as const;

/** Who may call each route. Which records they then reach is decided in `access`. A route not listed is refused. */
export const ROUTES = {
  'GET /health': 'public',
  'GET /connect': 'public',
  'POST /auth/setup': 'public',
  'POST /auth/login': 'public',
  'POST /auth/accept-invite': 'public',
  'POST /auth/logout': 'account',
  'GET /me': 'account',
  'PATCH /me': 'account',
  'POST /me/password': 'account',
  'GET /sync': 'account',
  'POST /sync/receipts': 'account',
  'POST /sync/receipts/release': 'account',
  'GET /events': 'account',
  'POST /bad-news': 'account',
  'GET /dashboard': ROLES,
  'GET /notifications': ROLES,
  'POST /notifications/read': ROLES,
  'GET /settings': ROLES,
  'PATCH /settings': ADMIN,

  'GET /users': ADMIN,
  'POST /users': ADMIN,
  'PATCH /users/:id': ADMIN,
  'POST /users/:id/reset': ADMIN,

  'GET /units': ROLES,
  'POST /units': ADMIN,
  'GET /units/choices': ADMIN,
  'POST /units/import': ADMIN,
  'GET /units/export.csv': ADMIN,
  'GET /units/labels.pdf': ADMIN,
  'GET /units/recall.csv': QUALITY,
  'GET /units/:id': ROLES,
  'PATCH /units/:id': ADMIN,
  'DELETE /units/:id': ADMIN,
  'GET /units/:id/changes': ROLES,
  'GET /units/:id/history': ROLES,
  'GET /units/:id/test-record.pdf': QUALITY,
  'GET /units/:id/evidence.pdf': FREIGHT,
  'GET /units/:id/certificate.pdf': FIELD,
  'POST /units/:id/fuel': QUALITY,
  'POST /units/:id/send-back': ADMIN,
  'POST /units/:id/holds': STAFF,
  'POST /holds/:id/release': ADMIN,
  'POST /units/:id/open-items': FIELD,
  'POST /units/:id/open-items/:itemId/close': STAFF,
  'PATCH /units/:id/open-items/:itemId': FIELD,
  'PATCH /units/:id/visit': FIELD,
  'PATCH /units/:id/return-visit': FIELD,
  'POST /units/:id/customer-copy': FIELD,
  'POST /units/:id/warranty-correction': ADMIN,

  'GET /tasks': ROLES,
  'GET /tasks/:id': ROLES,
  'PATCH /tasks/:id': STAFF,
  'POST /tasks/:id/assign': STAFF,
  'GET /tasks/:id/items': ROLES,
  'PATCH /tasks/:id/items': STAFF,
  'GET /tasks/:id/shipment': DELIVERY,
  'GET /tasks/:id/inspections': DELIVERY,
  'GET /tasks/:id/payment': ['accounting', ...FREIGHT],
  'GET /tasks/:id/handover': FIELD,
  'POST /attachments': ROLES,
  'GET /attachments/:id': ROLES,
  'DELETE /attachments/:id': STAFF,
  'POST /handovers': FIELD,

  'POST /inspections': DELIVERY,
  'GET /inspections/:id/report.pdf': DELIVERY,
  'POST /tasks/:id/left-behind': DELIVERY,
  'POST /tasks/:id/freight-correction': ADMIN,
  'GET /loads/:id/report.pdf': DELIVERY,
  'POST /inspections/:id/decision': ADMIN,
  'PATCH /inspections/:id/claim': DELIVERY,
  'GET /inspections/:id/claim.pdf': FREIGHT,
  'GET /deliveries/carriers': FREIGHT,
  'GET /deliveries/export.csv': DELIVERY,

  'GET /templates': ADMIN,
  'GET /templates/outdated-tests': ADMIN,
  'POST /templates/outdated-tests/move': ADMIN,
  'GET /templates/:stage': ROLES,
  'GET /templates/:stage/revisions': ADMIN,
  'GET /templates/:stage/revisions/:revision': ADMIN,
  'GET /templates/:stage/export.csv': ADMIN,
  'POST /templates/:stage/import': ADMIN,
  'PUT /templates/:stage': ADMIN,
  'DELETE /templates/:stage': ADMIN,

  'GET /maintenance': STAFF,
  'POST /maintenance': STAFF,
  'PATCH /maintenance/:id': STAFF,
  'DELETE /maintenance/:id': STAFF,
  'GET /recipes': STAFF,
  'POST /recipes': ADMIN,
  'PATCH /recipes/:id': ADMIN,
  'DELETE /recipes/:id': ADMIN,

  'GET /instruments': STAFF,
  'POST /instruments': ADMIN,
  'PATCH /instruments/:id': ADMIN,
  'POST /instruments/:id/certificate': ADMIN,

  'GET /quality': QUALITY,
  'GET /quality/log.pdf': QUALITY,
  'GET /quality/log.csv': QUALITY,
  'GET /quality/chart': QUALITY,
  'GET /quality/attempts': QUALITY,
  'GET /quality/readings': QUALITY,
  'GET /quality/readings.csv': QUALITY
} as const satisfies Record<string, Audience>;

export type Route = keyof typeof ROUTES;

export function mayCall(role: Role | null, route: Route): boolean {
  const audience: Audience = ROUTES[route];
  return typeof audience === 'string' || (role !== null && audience.includes(role));
}
