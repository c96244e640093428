import { LIMITS } from '../limits';
import { FUELS, STAGES, STATUSES } from '../model';
import { choice, day, form, optionalChoice, optionalText, reference, requiredText, text, whole } from './fields';

const page = { cursor: text(1000), limit: whole(1, LIMITS.pageMax).default(LIMITS.pageDefault) };

export const pageQuery = form(page);
export const unitsQuery = form({ ...page, serial: text(), q: text() });

export const tasksQuery = form({
  ...page,
  stage: optionalChoice(STAGES),
  status: optionalChoice(STATUSES),
  unitId: reference(),
  q: text()
});

export const maintenanceQuery = form({ ...page, unitId: reference() });
export const recipesQuery = form({ ...page, q: text(), unitId: reference() });
export const variantQuery = form({ model: optionalText(LIMITS.code), fuel: optionalChoice(FUELS) });
export const pullQuery = form({ cursor: text(1000) });
export const imageQuery = form({ size: choice(['thumb']) });
export const importQuery = form({ preview: choice(['true', 'false']) });

/** `ids` are unit ids, separated by commas. */
export const labelsQuery = form({ ids: requiredText(LIMITS.labels * (LIMITS.code + 1)) });

/** With `week` or `model`, first attempts only. `failedKey` is a check's key; `instrument` one whole instrument ID. */
export const attemptsQuery = form({ ...page, week: day(), model: text(), failedKey: text(), instrument: text() });
export const readingsQuery = form({ ...page, key: requiredText(), model: text() });

/** Without a `key`, the readings of every check. */
export const readingsExportQuery = form({ key: text(), model: text() });
