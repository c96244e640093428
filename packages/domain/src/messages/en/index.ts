import { history } from './history';
import { item } from './item';
import { news } from './news';
import { notice } from './notice';
import { refusal } from './refusal';
import { term } from './term';

export const en = {
  refusal,
  history,
  item,
  news,
  notice,
  term
};
