import { admin } from './admin';
import { attention } from './attention';
import { auth } from './auth';
import { claim } from './claim';
import { common } from './common';
import { delivery } from './delivery';
import { installation } from './installation';
import { jobs } from './jobs';
import { load } from './load';
import { register } from './register';
import { sync } from './sync';
import { task } from './task';
import { units } from './units';
import { visit } from './visit';

/** Model-translated from the English. */
export const es = {
  ...admin,
  ...attention,
  ...auth,
  ...claim,
  ...common,
  ...delivery,
  ...installation,
  ...jobs,
  ...load,
  ...register,
  ...sync,
  ...task,
  ...units,
  ...visit
};
