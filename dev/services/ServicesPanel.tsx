import dayjs from 'dayjs';

import { planSchema } from '@core/plans';
import type { AuthClient } from '@platform/auth';

import { TEST_PASSWORD, testEmail } from '../backEnd/logins';
import { readInbox } from '../backEnd/readInbox';
import { type Sale, till } from '../backEnd/stores/till';
import { Choice, Group, Line } from '../panel/controls';
import { account } from '.';
import { usePolled } from './usePolled';

const MOST_SHOWN = 4;

function signInAs(email: string): void {
  const app = frames[0] as Window & { signIn: AuthClient['signInWithPassword'] };
  app.signIn(email, TEST_PASSWORD).catch(({ message }: Error) => alert(message));
}

/** What the store can do next with a sale. */
function changesTo({ state, expiresAt, renewals }: Sale): Record<string, Partial<Sale>> {
  if (state === 'held') return { approve: { state: 'paid' }, decline: { state: 'declined' } };
  if (state !== 'paid') return {};
  if (expiresAt === null) return { refund: { state: 'refunded' } };
  return {
    refund: { state: 'refunded' },
    renew: { renewals: renewals + 1, expiresAt: dayjs(expiresAt).add(1, 'year').valueOf() },
    expire: { state: 'expired' },
  };
}

export function ServicesPanel() {
  const inbox = usePolled(readInbox);
  const sales = usePolled(till.list);
  return (
    <>
      <Group title="Account">
        <Choice
          knobs={account}
          name="plan"
          label="Plan"
          options={['account', ...planSchema.options]}
        />
        {inbox ? (
          <Line label="Sign in as">
            {planSchema.options.map((plan) => (
              <button key={plan} onClick={() => signInAs(testEmail(plan))}>
                {plan} user
              </button>
            ))}
            <small>
              Or type {testEmail('pro')} (or free@, plus@) and {TEST_PASSWORD}
            </small>
          </Line>
        ) : (
          <Line label="Sign in as">The emulators are not running.</Line>
        )}
      </Group>
      {inbox && (
        <Group title="Inbox">
          {inbox.length === 0 && 'Codes and other mail arrive here.'}
          {inbox.slice(0, MOST_SHOWN).map(({ id, to, subject, text }, index) => (
            <details key={id} open={index === 0} style={{ whiteSpace: 'pre-wrap' }}>
              <summary>{`${subject}, to ${to}`}</summary>
              {text}
            </details>
          ))}
        </Group>
      )}
      {sales?.length ? (
        <Group title="Test store">
          {sales.slice(0, MOST_SHOWN).map((sale) => (
            <Line key={sale.token} label={sale.state}>
              {sale.itemId}
              {Object.entries(changesTo(sale)).map(([label, change]) => (
                <button key={label} onClick={() => till.announce(sale, change)}>
                  {label}
                </button>
              ))}
            </Line>
          ))}
        </Group>
      ) : null}
    </>
  );
}
