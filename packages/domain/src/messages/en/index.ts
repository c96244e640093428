import { history } from './history';
import { notice } from './notice';
import { refusal } from './refusal';
import { term } from './term';

export const en = {
  refusal,
  history,
  notice,
  term,
  declaration:
    'I have been shown the checks and readings above. The oven is handed over to us as recorded, apart from the open items listed.'
};
