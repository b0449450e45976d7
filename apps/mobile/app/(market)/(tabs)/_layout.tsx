import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/tab-bar';
import { useTrader } from '@/hooks/account/use-account';

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export default function TabsLayout(): ReactElement {
  const { role } = useTrader();
  return (
    <Tabs tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Protected guard={role === 'farmer'}>
        <Tabs.Screen name="(farmer)/my-offers" />
        <Tabs.Screen name="(farmer)/incoming-orders" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'wholesaler'}>
        <Tabs.Screen name="(wholesaler)/browse" />
        <Tabs.Screen name="(wholesaler)/my-orders" />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
      {/* It only gives "/" an address: being shut, it yields to the role's first tab. */}
      <Tabs.Protected guard={false}>
        <Tabs.Screen name="index" />
      </Tabs.Protected>
    </Tabs>
  );
}
