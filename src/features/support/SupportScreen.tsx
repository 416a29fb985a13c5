import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { listTickets } from '@core/api/support';
import { QueryState } from '@features/account/QueryState';
import { ServerProblem } from '@features/account/ServerProblem';
import { signInAndReturn } from '@features/account/SignInFirst';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { TextField } from '@ui/TextField';
import { useSubmit } from '@ui/useSubmit';

import { TicketCard } from './TicketCard';

export function SupportScreen() {
  const { api, support, session, connection, notices } = useApp();
  const user = useStore(session, (state) => state.user);
  const online = useStore(connection, (state) => state.online);
  const { locked } = useProTool('prioritySupport');
  const [message, setMessage] = useState(support.draft);
  const tickets = useQuery({
    queryKey: [listTickets.path],
    queryFn: ({ signal }) => api.call(listTickets, {}, { signal }),
    enabled: user !== null,
  });
  const { submit, busy, error } = useSubmit(async () => {
    await support.send(message);
    setMessage('');
    Keyboard.dismiss();
    notices.show('Sent. We answer here and by e-mail.');
    void tickets.refetch();
  });

  const footer = (
    <>
      <ServerProblem error={error} />
      <Button
        large
        label={user ? 'Send' : 'Sign in to send'}
        busy={busy}
        disabled={!online}
        onPress={user ? submit : signInAndReturn}
      />
    </>
  );
  return (
    <Screen title="Support" footer={footer}>
      <TextField
        multiline
        label="Message"
        placeholder="What did you do, and what happened?"
        hint={
          locked ? 'Messages from Pro users are answered first.' : 'With Pro, yours has priority.'
        }
        readOnly={busy}
        value={message}
        onChangeText={(typed) => {
          setMessage(typed);
          void notices.attempt(() => support.keep(typed));
        }}
      />
      {tickets.data?.length ? (
        <Section spaced title="Your messages">
          {tickets.data.map((ticket) => (
            <TicketCard key={ticket.id} {...ticket} />
          ))}
        </Section>
      ) : null}
      {user && online && !tickets.data && (
        <QueryState
          loading="Loading your messages"
          error={tickets.error}
          onRetry={tickets.refetch}
        />
      )}
    </Screen>
  );
}
