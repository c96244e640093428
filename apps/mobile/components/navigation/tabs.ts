import type { Role } from '@ovens/domain';
import type { IconName } from '@/constants/states';
import { useProfile } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

const TAB_ICONS = {
  index: ['view-dashboard', 'view-dashboard-outline'],
  quality: ['chart-box', 'chart-box-outline'],
  deliveries: ['truck', 'truck-outline'],
  jobs: ['toolbox', 'toolbox-outline'],
  units: ['toaster-oven', 'toaster-oven'],
  recipes: ['book-open-variant', 'book-open-outline'],
  admin: ['shield-account', 'shield-account-outline'],
  settings: ['cog', 'cog-outline']
} as const satisfies Record<string, [IconName, IconName]>;
export type Tab = keyof typeof TAB_ICONS;

const staff = (...own: Tab[]): Tab[] => ['index', ...own, 'units', 'recipes', 'settings'];
const TABS: Record<Role, Tab[]> = {
  production: staff('quality'),
  crating: staff(),
  accounting: staff(),
  shipping: staff('deliveries'),
  technician: staff('jobs'),
  dealer: ['index', 'settings'],
  admin: ['index', 'units', 'recipes', 'admin', 'settings']
};

/** Whether this screen is one of the user's tabs. An admin reaches the other roles' tabs from Admin. */
export function useIsTab(tab: Tab): boolean {
  const { role } = useProfile();
  return role !== null && TABS[role].includes(tab);
}

/** The user's tabs, and which is selected while the route of this name is open. Another role's tab counts as Admin. */
export function useTabs(routeName: string | undefined) {
  const { t } = useWords();
  const { role } = useProfile();
  const routes = (role ? TABS[role] : []).map((key) => {
    const [focusedIcon, unfocusedIcon] = TAB_ICONS[key];
    return { key, focusedIcon, unfocusedIcon, title: t(`tabs.${key}`) };
  });
  const indexOf = (name?: string) => routes.findIndex(({ key }) => key === name);
  const own = indexOf(routeName);
  return { routes, index: own >= 0 ? own : Math.max(0, indexOf('admin')) };
}
