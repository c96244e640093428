import type { Attachment, Inspection, Task, UnitFile } from '../model';

export const tasksIn = (file: Pick<UnitFile, 'tasks'>): Task[] => Object.values(file.tasks);

/** Every photo of a task, those of earlier attempts too. One may come twice. */
export const attachmentsOf = (task: Task): Attachment[] => [
  ...task.attachments,
  ...task.attempts.flatMap((attempt) => attempt.attachments)
];

/** Every inspection of a Shipping task, oldest first, those of earlier shipments too. */
export const inspectionsOf = (task: Task): Inspection[] =>
  [...task.attempts, task].flatMap((records) => records.inspections ?? []);

/** The ids of the holds, inspections and photos in a file: routes name these without their unit. */
export function partIdsOf(file: UnitFile): string[] {
  const { holds, releasedHolds } = file.unit;
  const ofTasks = tasksIn(file).flatMap((task) => [...attachmentsOf(task), ...inspectionsOf(task)]);
  return [...new Set([...holds, ...releasedHolds, ...ofTasks].map(({ id }) => id))];
}
