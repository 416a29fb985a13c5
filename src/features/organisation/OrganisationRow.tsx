import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Badge } from '@ui/Badge';
import { ListRow } from '@ui/ListRow';

export function OrganisationRow() {
  const { organisation, invitations } = useStore(useApp().membership);
  return (
    <ListRow
      title="Organisation"
      detail={organisation?.name ?? 'Pro seats and shared templates for a team'}
      trailing={invitations.length ? <Badge icon="email-outline" label="Invited" /> : undefined}
      onPress={() => router.push('/organisation')}
    />
  );
}
