import type { Role } from '@domain/accounts/user';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { RoleGate } from './RoleGate';
import { TabBar } from './TabBar';
import { tabsOfRole } from './tabs';

function RoleTabs({ only }: { only: Role }): ReactElement {
  const tabs = tabsOfRole[only];
  return (
    <RoleGate only={only}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}>
        {tabs.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </RoleGate>
  );
}

export function EmployeeTabs(): ReactElement {
  return <RoleTabs only="employee" />;
}

export function AdminTabs(): ReactElement {
  return <RoleTabs only="admin" />;
}
