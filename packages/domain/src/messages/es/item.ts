import type { item as english } from '../en/item';

export const item: typeof english = {
  spread: 'diferencia {{spread}}',
  at_least: 'al menos {{duration}}'
};
