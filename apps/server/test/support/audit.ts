import { hash } from 'node:crypto';
import { attachmentsOf, STAGES } from '@ovens/domain';
import { ok } from './client';

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));

/** All that an admin can read of every oven, with a digest of each photo. Reading it proves that every file is there. */
export async function everythingIn({ admin }) {
  const ovens = [];
  for (const { id } of byId(await admin.all('/units'))) {
    const queued = byId(await admin.all(`/tasks?unitId=${id}`));
    const tasks = await Promise.all(queued.map((row) => ok(admin.get(`/tasks/${row.id}`))));
    const files = {};
    for (const { url } of tasks.flatMap(attachmentsOf)) {
      for (const path of [url, `${url}?size=thumb`]) files[path] = hash('sha256', await ok(admin.get(path)));
    }
    const [unit, history] = [await ok(admin.get(`/units/${id}`)), await admin.all(`/units/${id}/history`)];
    ovens.push({ unit, queued, tasks, history, files });
  }
  return { ovens, dashboard: (await ok(admin.get('/dashboard'))).stages };
}

/** What is wrong with a factory whose ovens only ever moved forward: a unit half-moved, or a count that is off. */
export function flawsIn({ ovens, dashboard }) {
  const flaws = [];
  for (const { unit, queued, tasks, history } of ovens) {
    const task = Object.fromEntries(tasks.map((each) => [each.stage, each]));
    const approved = (stage) => task[stage]?.status === 'approved';
    const due = {
      production: true,
      crating: approved('production'),
      shipping: approved('crating'),
      accounting: approved('crating'),
      installation: approved('shipping')
    };
    for (const [stage, isDue] of Object.entries(due)) {
      if (isDue !== Boolean(task[stage])) flaws.push(`${unit.serial}: ${stage} is ${isDue ? 'missing' : 'too early'}`);
    }
    for (const { stage, status } of queued) {
      if (task[stage].status !== status || unit.stages[stage].status !== status) {
        flaws.push(`${unit.serial}: its unit, queue and task disagree on ${stage}`);
      }
    }
    if (approved('commissioning') !== Boolean(unit.finishedAt)) flaws.push(`${unit.serial}: half finished`);
    if (history.filter(({ code }) => code === 'unit_created').length !== 1) flaws.push(`${unit.serial}: not made once`);
  }

  const rows = ovens.flatMap(({ queued }) => queued);
  for (const stage of STAGES) {
    for (const status of ['pending', 'in_progress', 'approved', 'rejected']) {
      const shown = dashboard.find((counts) => counts.stage === stage)[status];
      const counted = rows.filter((row) => row.stage === stage && row.status === status).length;
      if (shown !== counted) flaws.push(`${stage} ${status}: the dashboard has ${shown} and the queue ${counted}`);
    }
  }
  return flaws;
}

/** Those of a crew's acknowledged writes that the factory does not hold. */
export function lostFrom({ ovens }, acknowledged) {
  const tasks = ovens.flatMap((oven) => oven.tasks);
  const records = [...ovens.map(({ unit }) => unit), ...tasks, ...tasks.flatMap(attachmentsOf)];
  const held = new Map(records.map((record) => [record.id, record]));
  const holds = ({ path, record }) => {
    if (path === '/handovers') return held.get(record.taskId)?.status === 'approved';
    const present = held.get(record.id);
    const answers = (record.items ?? []).filter(({ value }) => value !== null);
    return (
      present &&
      (present.version ?? 0) >= (record.version ?? 0) &&
      answers.every(({ id, value }) => present.items.some((item) => item.id === id && item.value === value))
    );
  };
  return acknowledged.filter((write) => !holds(write)).map(({ path, record }) => `${path} ${record.id}`);
}

/** The factory is whole, and holds every one of these writes. Gives all that it holds. */
export async function expectWhole(server, acknowledged = []) {
  const factory = await everythingIn(server);
  expect({ flaws: flawsIn(factory), lost: lostFrom(factory, acknowledged) }).toEqual({ flaws: [], lost: [] });
  return factory;
}

/** The factory holds what the crew was told it holds, and nothing that a resend doubled. */
export async function expectExactly(server, { acknowledged }) {
  const { ovens } = await expectWhole(server, acknowledged);
  const sent = (path) => acknowledged.filter((write) => write.path === path).length;
  const photos = ovens.flatMap(({ tasks }) => tasks.flatMap(attachmentsOf));
  expect([ovens.length, new Set(photos.map(({ id }) => id)).size]).toEqual([sent('/units'), sent('/attachments')]);
}
