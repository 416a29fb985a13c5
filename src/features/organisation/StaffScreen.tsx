import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { listStaff } from '@core/api/organisations';
import { QueryState } from '@features/account/QueryState';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { PromptSheet } from '@ui/PromptSheet';
import { Screen } from '@ui/Screen';

const STATES = {
  admin: 'Admin',
  seated: 'Has a Pro seat',
  unseated: 'Has no seat: add seats, or remove someone',
  invited: 'Invited',
};

export function StaffScreen() {
  const { api, membership } = useApp();
  const [inviting, setInviting] = useState(false);
  const [doomed, setDoomed] = useState<string | null>(null);
  const { data, error, refetch } = useQuery({
    queryKey: [listStaff.path],
    queryFn: ({ signal }) => api.call(listStaff, {}, { signal }),
  });
  const invite = (
    <Button
      large
      icon="account-plus-outline"
      label="Invite staff"
      onPress={() => setInviting(true)}
    />
  );

  return (
    <Screen title="Staff" scroll={false} footer={invite}>
      {data ? (
        <FlashList
          data={data}
          keyExtractor={({ email }) => email}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { email, state } }) => (
            <ListRow
              title={email}
              detail={STATES[state]}
              controls={
                state !== 'admin' && (
                  <IconButton
                    icon="close"
                    label={`Remove ${email}`}
                    onPress={() => setDoomed(email)}
                  />
                )
              }
            />
          )}
        />
      ) : (
        <QueryState loading="Loading your staff" error={error} onRetry={refetch} />
      )}
      {inviting && (
        <PromptSheet
          title="Invite staff"
          message="Each gets an e-mail, and takes a seat when they accept in the app."
          field={{
            label: 'E-mail addresses',
            hint: 'One or several, with spaces or commas between.',
            inputMode: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
          confirmLabel="Invite"
          onConfirm={(typed) => membership.invite(typed).finally(refetch)}
          onClose={() => setInviting(false)}
        />
      )}
      {doomed !== null && (
        <ConfirmSheet
          danger
          title={`Remove ${doomed}?`}
          message="They lose their seat or invitation. Their own maps, data and plan stay."
          confirmLabel="Remove"
          onConfirm={() => membership.remove({ email: doomed }).finally(refetch)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
