import { Oven, people } from '../../test/factory';
import { canOpen, seesWholeTask, seesWholeUnit, tasksIn, viewTaskWithPayment, viewUnit } from '.';

test.each(Object.keys(people))('%s is said to see a record whole only if their view is that record', (who) => {
  const actor = people[who];
  const { file } = new Oven().upTo('signOff');
  expect(viewUnit(actor, file.unit) === file.unit).toBe(seesWholeUnit(actor));
  for (const task of tasksIn(file)) {
    const whole = canOpen(actor, file.unit, task.stage) && viewTaskWithPayment(actor, file.unit, task) === task;
    expect(whole).toBe(seesWholeTask(actor, task.stage));
  }
});
