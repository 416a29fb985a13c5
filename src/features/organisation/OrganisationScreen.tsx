import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getMembership, type Organisation } from '@core/api/organisations';
import { messageOf } from '@core/errors';
import { formatDay } from '@core/text/dates';
import { ServerProblem } from '@features/account/ServerProblem';
import { SignInFirst } from '@features/account/SignInFirst';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { EmptyState } from '@ui/EmptyState';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { PromptSheet } from '@ui/PromptSheet';
import { Screen } from '@ui/Screen';
import { Thumb } from '@ui/Thumb';

import { InvitationCard } from './InvitationCard';
import { SeatRows } from './SeatRows';
import { SharedSection } from './SharedSection';

const PARTING = {
  admin: {
    verb: 'Close',
    message:
      'Everyone loses their seat and the templates, and keeps their own data and plan. Seats that ' +
      'you bought renew until you cancel them in your phone’s app store.',
  },
  member: {
    verb: 'Leave',
    message: 'You lose its Pro seat and templates. Your own maps, data and plan stay.',
  },
};

function Overview(organisation: Organisation) {
  const { membership, session } = useApp();
  const seatEnds = useStore(
    session,
    ({ profile }) => profile?.terms.find(({ source }) => source === 'organisation')?.expiresAt,
  );
  const [parting, setParting] = useState(false);
  const { name, role } = organisation;
  const { verb, message } = PARTING[role];
  return (
    <>
      <View>
        <ListRow
          title={name}
          detail={seatEnds ? `Your Pro seat runs until ${formatDay(seatEnds)}` : 'You have no seat'}
          leading={
            <Thumb>
              <Icon name="account-group-outline" size={28} />
            </Thumb>
          }
        />
        {role === 'admin' && <SeatRows {...organisation} />}
      </View>
      <SharedSection {...organisation} />
      <Button kind="text" label={`${verb} organisation`} onPress={() => setParting(true)} />
      {parting && (
        <ConfirmSheet
          danger
          title={`${verb} ${name}?`}
          message={message}
          confirmLabel={`${verb} it`}
          onConfirm={membership.leave}
          onClose={() => setParting(false)}
        />
      )}
    </>
  );
}

function NoOrganisation() {
  const { membership } = useApp();
  const [naming, setNaming] = useState(false);
  return (
    <EmptyState
      icon="account-group-outline"
      text="You are not in an organisation."
      detail="To join one, ask its admin to invite your address. Or start one, to buy Pro for your staff and share layer templates and symbols."
    >
      <Button kind="outline" label="Start an organisation" onPress={() => setNaming(true)} />
      {naming && (
        <PromptSheet
          title="Start an organisation"
          field={{ label: 'Name', autoComplete: 'organization' }}
          confirmLabel="Create"
          onConfirm={(name) => membership.create({ name })}
          onClose={() => setNaming(false)}
        />
      )}
    </EmptyState>
  );
}

export function OrganisationScreen() {
  const { membership, session } = useApp();
  const user = useStore(session, (state) => state.user);
  const { organisation, invitations } = useStore(membership);
  const { error } = useQuery({
    queryKey: [getMembership.path],
    queryFn: () => membership.refresh().then(() => null),
    enabled: user !== null,
  });
  return (
    <Screen title="Organisation">
      {user ? (
        <>
          <ServerProblem error={error ? messageOf(error) : undefined} />
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.organisationId} {...invitation} />
          ))}
          {organisation && <Overview {...organisation} />}
          {!organisation && invitations.length === 0 && <NoOrganisation />}
        </>
      ) : (
        <SignInFirst text="Sign in to join or start an organisation." />
      )}
    </Screen>
  );
}
