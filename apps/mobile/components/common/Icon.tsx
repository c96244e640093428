import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { IconName } from '@/constants/states';
import { useAppTheme } from '@/constants/theme';

/** Icons only ever go beside words, so screen readers skip them. */
export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />;
}
