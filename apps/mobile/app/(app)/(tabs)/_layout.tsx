import { isAdmin, isStaff, mayCall } from '@ovens/domain';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/navigation';
import { useProfile } from '@/hooks/useRecords';

export default function TabsLayout() {
  const profile = useProfile();
  const { role } = profile;
  const allowed = {
    index: true,
    quality: mayCall(role, 'GET /quality'),
    deliveries: mayCall(role, 'GET /deliveries/carriers'),
    jobs: mayCall(role, 'POST /handovers'),
    units: isStaff(profile),
    recipes: isStaff(profile),
    admin: isAdmin(profile),
    settings: true
  };
  return (
    <Tabs backBehavior="history" tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(allowed).map(([name, guard]) => (
        <Tabs.Protected key={name} guard={guard}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
