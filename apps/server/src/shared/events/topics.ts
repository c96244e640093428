import { isAdmin, scopeOf, type Actor, type Stage, type TemplateStage } from '@ovens/domain';

/** Names for the groups of people who can see a change. Pokes and removals are addressed to them. */
export const topic = {
  /** Every account that has a role. */
  everyone: 'everyone',
  staff: 'staff',
  admins: 'admins',
  stage: (stage: Stage) => `stage:${stage}`,
  template: (stage: TemplateStage) => `template:${stage}`,
  dealer: (dealerKey: string) => `dealer:${dealerKey}`,
  user: (id: string) => `user:${id}`,
  /** The account or its sessions changed, so its streams must be checked again. */
  account: (id: string) => `account:${id}`
};

export function topicsOf(actor: Actor): string[] {
  const { staff, dealerKey, stages, templateStages } = scopeOf(actor);
  return [
    topic.user(actor.id),
    ...(actor.role ? [topic.everyone] : []),
    ...(staff ? [topic.staff, ...stages.map(topic.stage)] : []),
    ...(isAdmin(actor) ? [topic.admins] : []),
    ...(dealerKey ? [topic.dealer(dealerKey)] : []),
    ...templateStages.map(topic.template)
  ];
}
