import * as domain from '@ovens/domain';
import type { AnyObjectSchema } from 'yup';

export interface Operation {
  summary: string;
  /** A command's body comes from `COMMANDS`. */
  body?: AnyObjectSchema;
  query?: AnyObjectSchema;
  /** The media type of the reply, if it is not JSON. */
  gives?: string;
  /** A POST that answers 200, since it makes nothing. */
  plain?: true;
}

const { pageQuery, variantQuery, readingsQuery } = domain;
const pdf = (summary: string): Operation => ({ summary, gives: 'application/pdf' });

export const OPERATIONS: Record<domain.Route, Operation> = {
  'GET /health': { summary: 'Test the database and the file store' },
  'GET /connect': { summary: 'A QR code that points a phone at this server', gives: 'text/html' },
  'POST /auth/setup': { summary: 'Make the first admin', body: domain.setupSchema, plain: true },
  'POST /auth/login': { summary: 'Sign in: {token, profile}', body: domain.loginSchema, plain: true },
  'POST /auth/accept-invite': { summary: 'Set a password with a code', body: domain.acceptInviteSchema, plain: true },
  'POST /auth/logout': { summary: 'End this session', plain: true },
  'GET /me': { summary: 'Your profile' },
  'PATCH /me': { summary: 'Change your name or push token', body: domain.profileSchema },
  'POST /me/password': { summary: 'Change your password', body: domain.changePasswordSchema, plain: true },
  'GET /sync': { summary: 'What changed in your scope since a cursor', query: domain.pullQuery },
  'POST /sync/receipts': { summary: 'Which of these keys were applied', body: domain.receiptsSchema, plain: true },
  'POST /sync/receipts/release': {
    summary: 'Let go of the receipts of keys that you will never send or ask about again',
    body: domain.receiptsSchema,
    plain: true
  },
  'GET /events': {
    summary: 'A patch for each answer, and a poke whenever else a pull would bring something',
    gives: 'text/event-stream'
  },
  'POST /bad-news': {
    summary: 'Hold each unit for bad news that is not on its task',
    body: domain.badNewsSchema,
    plain: true
  },
  'GET /dashboard': { summary: 'Counts by status for each stage that you open' },
  'GET /notifications': { summary: 'Your inbox, newest first', query: pageQuery },
  'POST /notifications/read': {
    summary: 'Mark some or all as read',
    body: domain.readNotificationsSchema,
    plain: true
  },
  'GET /settings': { summary: 'The factory’s settings' },
  'PATCH /settings': { summary: 'Change the factory’s settings', body: domain.settingsSchema },

  'GET /users': { summary: 'Accounts, by email', query: pageQuery },
  'POST /users': { summary: 'Invite someone: the user, with inviteCode', body: domain.inviteSchema },
  'PATCH /users/:id': { summary: 'Set a role or dealer ID, or deactivate', body: domain.editUserSchema },
  'POST /users/:id/reset': {
    summary: 'Replace a password and its sessions with a one-time code',
    body: domain.resetSchema
  },

  'GET /units': { summary: 'Units, newest first, or by any part of the serial', query: domain.unitsQuery },
  'POST /units': { summary: 'Add a unit and its Production task' },
  'GET /units/choices': { summary: 'The models and dealer IDs in use' },
  'POST /units/import': { summary: 'Import units from .xlsx or CSV, all or nothing', query: domain.importQuery },
  'GET /units/export.csv': { summary: 'Every unit', gives: 'text/csv' },
  'GET /units/labels.pdf': { ...pdf('QR labels'), query: domain.labelsQuery },
  'GET /units/recall.csv': {
    summary: 'The ovens that have a part, or were tested with an instrument',
    query: domain.recallQuery,
    gives: 'text/csv'
  },
  'GET /units/:id': { summary: 'A unit, with where each stage stands and its open holds' },
  'PATCH /units/:id': { summary: 'Edit a unit' },
  'DELETE /units/:id': { summary: 'Delete a unit that has had no verdict' },
  'GET /units/:id/changes': { summary: 'A unit with its tasks and maintenance, as a pull gives them' },
  'GET /units/:id/history': { summary: 'Who did what, newest first', query: pageQuery },
  'GET /units/:id/test-record.pdf': pdf('Every test attempt'),
  'GET /units/:id/evidence.pdf': pdf('The evidence for a freight claim'),
  'GET /units/:id/certificate.pdf': pdf('The customer certificate'),
  'POST /units/:id/fuel': { summary: 'Set a missing fuel, and move the open test to its checklist' },
  'POST /units/:id/send-back': { summary: 'Send a unit back to test' },
  'POST /units/:id/holds': { summary: 'Put a unit on hold' },
  'POST /holds/:id/release': { summary: 'Release a hold' },
  'POST /units/:id/open-items': { summary: 'Note a point left open at the site' },
  'POST /units/:id/open-items/:itemId/close': { summary: 'Close an open item' },
  'PATCH /units/:id/open-items/:itemId': { summary: 'Correct an open item that no customer has signed for' },
  'PATCH /units/:id/visit': { summary: 'Set the day and the technician of a job' },
  'PATCH /units/:id/return-visit': { summary: 'Set the due day and the owner of a return visit' },
  'POST /units/:id/customer-copy': { summary: 'Email the certificate to the customer' },
  'POST /units/:id/warranty-correction': { summary: 'Correct the last day of a warranty, with a reason' },

  'GET /tasks': { summary: 'A queue, oldest first', query: domain.tasksQuery },
  'GET /tasks/:id': { summary: 'A task, with its checklist, photos and attempts' },
  'PATCH /tasks/:id': { summary: 'Save answers and fields, then take an action, all or nothing' },
  'POST /tasks/:id/assign': { summary: 'Take, give back or assign a task' },
  'GET /tasks/:id/items': { summary: 'A task’s checklist' },
  'PATCH /tasks/:id/items': { summary: 'Save answers. Each is merged, or refused, by itself' },
  'GET /tasks/:id/shipment': { summary: 'A Shipping task’s shipment' },
  'GET /tasks/:id/inspections': { summary: 'A Shipping task’s inspections' },
  'GET /tasks/:id/payment': { summary: 'A payment, or on a Shipping task its status' },
  'GET /tasks/:id/handover': { summary: 'A signed handover' },
  'POST /attachments': { summary: 'Upload a photo or signature: {id, url}' },
  'GET /attachments/:id': { summary: 'A photo or its thumbnail', query: domain.imageQuery, gives: 'image/*' },
  'DELETE /attachments/:id': { summary: 'Take a photo off an open checklist' },
  'POST /handovers': { summary: 'Record the customer’s signature: handover or sign-off' },

  'POST /inspections': { summary: 'File a delivery inspection' },
  'GET /inspections/:id/report.pdf': pdf('The inspection report'),
  'POST /tasks/:id/freight-correction': {
    summary: 'Correct a mistyped carrier or tracking number, also in its claims'
  },
  'POST /tasks/:id/left-behind': { summary: 'Record that an oven was not on the truck that brought its load' },
  'GET /loads/:id/report.pdf': pdf('One load: each oven, the signature and the exceptions'),
  'POST /inspections/:id/decision': { summary: 'Accept, repair or return a damaged oven' },
  'PATCH /inspections/:id/claim': { summary: 'Record a freight claim’s amount and progress' },
  'GET /inspections/:id/claim.pdf': pdf('The claim letter, followed by its evidence'),
  'GET /deliveries/export.csv': { summary: 'The deliveries in your scope', gives: 'text/csv' },
  'GET /deliveries/carriers': { summary: 'Damage, and the sums claimed and recovered, by carrier' },

  'GET /templates': { summary: 'Every checklist variant', query: pageQuery },
  'GET /templates/:stage': { summary: 'The closest checklist for a model and fuel', query: variantQuery },
  'GET /templates/outdated-tests': { summary: 'How many tests not yet begun are on an older checklist: {count}' },
  'POST /templates/outdated-tests/move': { summary: 'Move those tests to the newest revision: {count}' },
  'GET /templates/:stage/revisions': { summary: 'A variant’s revisions, newest first', query: domain.revisionsQuery },
  'GET /templates/:stage/revisions/:revision': {
    summary: 'One revision: {template, by, reason, changes}',
    query: variantQuery
  },
  'GET /templates/:stage/export.csv': {
    summary: 'A checklist as a spreadsheet',
    query: domain.listExportQuery,
    gives: 'text/csv'
  },
  'POST /templates/:stage/import': {
    summary: 'Save a new revision from CSV, all or nothing',
    query: domain.listImportQuery,
    plain: true
  },
  'PUT /templates/:stage': { summary: 'Save a new revision', query: variantQuery, body: domain.templateSchema },
  'DELETE /templates/:stage': { summary: 'Delete a variant', query: variantQuery },

  'GET /maintenance': { summary: 'Maintenance entries, latest first', query: domain.maintenanceQuery },
  'POST /maintenance': { summary: 'Log maintenance' },
  'PATCH /maintenance/:id': { summary: 'Edit your entry' },
  'DELETE /maintenance/:id': { summary: 'Delete your entry' },
  'GET /recipes': { summary: 'Recipes by title, model or serial', query: domain.recipesQuery },
  'POST /recipes': { summary: 'Add a recipe' },
  'PATCH /recipes/:id': { summary: 'Edit a recipe' },
  'DELETE /recipes/:id': { summary: 'Delete a recipe' },

  'GET /instruments': { summary: 'The instrument register, by tag', query: pageQuery },
  'POST /instruments': { summary: 'Add an instrument', body: domain.createInstrumentSchema },
  'PATCH /instruments/:id': { summary: 'Edit or retire an instrument', body: domain.editInstrumentSchema },
  'POST /instruments/:id/certificate': { summary: 'Add a photo of its calibration certificate' },

  'GET /quality': { summary: 'First-pass yield and the most-failed checks', query: domain.periodQuery },
  'GET /quality/log.pdf': { ...pdf('Every test of a period'), query: domain.periodQuery },
  'GET /quality/log.csv': { summary: 'Every test of a period', query: domain.periodQuery, gives: 'text/csv' },
  'GET /quality/chart': { summary: 'One reading over time, for each set of limits', query: domain.chartQuery },
  'GET /quality/attempts': { summary: 'The tests behind a figure', query: domain.attemptsQuery },
  'GET /quality/readings': { summary: 'One reading across units', query: readingsQuery },
  'GET /quality/readings.csv': {
    summary: 'Readings as a spreadsheet',
    query: domain.readingsExportQuery,
    gives: 'text/csv'
  }
};

/** A route's entry, with a command's own schema: as the body, or for DELETE as the query. */
export function operationOf(route: domain.Route): Operation {
  const schema = Object.values(domain.COMMANDS).find((command) => command.route === route)?.schema;
  return { ...OPERATIONS[route], ...(schema && { [route.startsWith('DELETE') ? 'query' : 'body']: schema }) };
}
