import { taskIdOf } from '@ovens/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';

/** The address names any one oven at the site. */
export function VisitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={`/task/${taskIdOf(id, 'installation')}`} />;
}
