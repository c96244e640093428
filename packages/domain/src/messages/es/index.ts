import { history } from './history';
import { notice } from './notice';
import { refusal } from './refusal';
import { term } from './term';

/** Model-translated from the English. */
export const es = {
  refusal,
  history,
  notice,
  term,
  declaration:
    'Se me han mostrado las comprobaciones y lecturas anteriores. El horno se nos entrega según lo registrado, salvo los pendientes indicados.'
};
