import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';

import { PlanRow } from './PlanRow';

export function AccountSection() {
  const user = useStore(useApp().session, (state) => state.user);
  return (
    <Section title="Account">
      <ListRow
        title={user?.email ?? 'Sign in'}
        detail={user ? 'Purchases, password and signing out' : 'For purchases, backup and support'}
        onPress={() => router.push(user ? '/account' : '/sign-in')}
      />
      <PlanRow />
    </Section>
  );
}
