import { LIMITS } from '../limits';
import { FUELS, STAGES, STATUSES } from '../model';
import {
  asOnLabel,
  because,
  choice,
  day,
  form,
  optionalChoice,
  optionalText,
  reference,
  REQUIRED,
  requiredText,
  text,
  whole
} from './fields';
import { sheetOptions } from './sheets';

const page = { cursor: text(1000), limit: whole(1, LIMITS.pageMax).default(LIMITS.pageDefault) };

/** Days in the factory's zone. Both are included, and either may be left out. */
const period = {
  from: day(),
  to: day().test({
    message: because('period_backwards'),
    test: (to, { parent: { from } }) => !to || !from || from <= to
  })
};

/** A search is by one thing, so that no filter is silently left out of a recall. */
const searchedAlone = (...others: string[]) =>
  text()
    .transform(asOnLabel)
    .test({
      message: because('one_search'),
      test: (value, { parent }) => !value || others.every((other) => !parent[other])
    });

const recall = {
  ...period,
  part: searchedAlone('serial', 'q', 'instrument'),
  instrument: searchedAlone('serial', 'q')
};

export const periodQuery = form(period);
export const recallQuery = form({
  ...recall,
  part: recall.part.test({ message: REQUIRED, test: (part, { parent }) => Boolean(part || parent.instrument) })
});

export const pageQuery = form(page);
export const unitsQuery = form({ ...page, ...recall, serial: text(), q: text() });

export const tasksQuery = form({
  ...page,
  stage: optionalChoice(STAGES),
  status: optionalChoice(STATUSES),
  unitId: reference(),
  q: text()
});

export const maintenanceQuery = form({ ...page, unitId: reference() });
export const recipesQuery = form({ ...page, q: text(), unitId: reference() });
export const pullQuery = form({ cursor: text(1000) });
export const imageQuery = form({ size: choice(['thumb']) });
export const importQuery = form({ preview: choice(['true', 'false']), ...sheetOptions });

const variant = { model: optionalText(LIMITS.code), fuel: optionalChoice(FUELS) };
export const variantQuery = form(variant);
export const revisionsQuery = form({ ...variant, ...page });
/** Without a `revision`, the list that such an oven gets now. */
export const listExportQuery = form({ ...variant, revision: whole(1) });
/** With a `revision`, the import is refused unless that one is still in force. It is 0 for a new variant. */
export const listImportQuery = importQuery.shape({
  ...variant,
  revision: whole(0),
  reason: optionalText(LIMITS.paragraph)
});

/** `ids` are unit ids, separated by commas. */
export const labelsQuery = form({ ids: requiredText(LIMITS.labels * (LIMITS.code + 1)) });

/** With `week` or `model`, first attempts only. `failedKey` is a check's key; `instrument` one whole instrument ID. */
export const attemptsQuery = form({
  ...page,
  ...period,
  week: day(),
  model: text(),
  failedKey: text(),
  instrument: text()
});
export const chartQuery = form({ ...period, key: requiredText(), model: text() });
export const readingsQuery = form({ ...page, ...period, key: requiredText(), model: text() });

/** Without a `key`, the readings of every check. */
export const readingsExportQuery = form({ ...period, key: text(), model: text() });
