import { router } from 'expo-router';
import { useStore } from 'zustand';

import { OrganisationRow } from '@features/organisation/OrganisationRow';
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
        detail={user ? 'Purchases, sign out, delete account' : 'For purchases, backup and support'}
        onPress={() => router.push(user ? '/account' : '/sign-in')}
      />
      <PlanRow />
      <OrganisationRow />
    </Section>
  );
}
