export const item = {
  spread: 'spread {{spread}}',
  at_least: 'at least {{duration}}'
};
