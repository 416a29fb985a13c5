import { Argument, type Command } from 'commander';
import { z } from 'zod';

import { itemIdSchema } from '@core/account/products';
import { describeTerm } from '@core/account/wording';
import { emailSchema } from '@core/api/account';
import { UserError } from '@core/errors';
import { type Plan, PLANS } from '@core/plans';

import { eraseAccount } from '../../functions/src/deletion/erase';
import { findProduct } from '../../functions/src/purchases/products';
import type { Server } from '../../functions/src/server';
import {
  setInvoicedMap,
  setInvoicedPlan,
  setInvoicedSeats,
} from '../../functions/src/users/invoices';
import { loadProfile } from '../../functions/src/users/profile';
import { findAccount, type Person } from '../../functions/src/users/users';

/** Only an account that has proved its address: anyone could have registered an unproved one. */
async function findCustomer({ auth }: Server, typed: string) {
  const email = emailSchema.parse(typed);
  const account = await findAccount(auth, email);
  if (account?.emailVerified) return { id: account.uid, email };
  throw new UserError(`${email} has no confirmed account. Ask them to sign in with a code first.`);
}

const SEATS = 'Give a number of seats from 1 to 1000.';
const seatsSchema = z.coerce.number(SEATS).int(SEATS).min(1, SEATS).max(1000, SEATS);

function endOfDay(typed: string): number {
  const day = z.iso.date('Write the date as year-month-day, such as 2030-12-31.').parse(typed);
  const end = Date.parse(`${day}T23:59:59`);
  if (end < Date.now()) throw new UserError(`${day} has passed.`);
  return end;
}

export function addAccountCommands(program: Command, connect: () => Server): void {
  /** Makes the action of a command on one customer, which ends by showing what they hold. */
  const onCustomer =
    <Rest extends unknown[]>(act: (server: Server, customer: Person, ...rest: Rest) => unknown) =>
    async (email: string, ...rest: Rest) => {
      const server = connect();
      const customer = await findCustomer(server, email);
      await act(server, customer, ...rest);
      const { plan, terms, owned } = await loadProfile(server, customer);
      console.log(`${customer.email} is on ${PLANS[plan].name}.`);
      for (const term of terms) {
        console.log(`  ${PLANS[term.plan].name}: ${describeTerm(term, Date.now())}`);
      }
      if (owned.length) console.log(`  Holds ${owned.join(', ')}`);
    };
  const command = (name: string, description: string) =>
    program.command(name).description(description).argument('<email>');
  const paidPlan = () => new Argument('<plan>').choices(['plus', 'pro']);
  const notInvoiced = (what: string) => new UserError(`They do not hold ${what} by invoice.`);

  command('account', 'show the plan and maps that a customer holds').action(onCustomer(() => {}));

  command('grant-plan', 'give a plan to a customer who pays by invoice')
    .addArgument(paidPlan())
    .requiredOption('--until <date>', 'its last day, as year-month-day')
    .action(
      onCustomer((server, customer, plan: Plan, { until }: { until: string }) =>
        setInvoicedPlan(server, customer, plan, { expiresAt: endOfDay(until) }),
      ),
    );

  command('revoke-plan', 'take back a plan given by invoice')
    .addArgument(paidPlan())
    .action(
      onCustomer(async (server, customer, plan: Plan) => {
        const held = await setInvoicedPlan(server, customer, plan, null);
        if (!held) throw notInvoiced(PLANS[plan].name);
      }),
    );

  command('grant-map', 'give a catalogue map to a customer who pays by invoice')
    .argument('<id>')
    .action(
      onCustomer(async (server, customer, id: string) => {
        const map = await findProduct(server.db, itemIdSchema.parse(id));
        if (!map) throw new UserError(`The catalogue has no map “${id}”.`);
        await setInvoicedMap(server, customer, id, true);
      }),
    );

  command('revoke-map', 'take back a map given by invoice')
    .argument('<id>')
    .action(
      onCustomer(async (server, customer, id: string) => {
        if (!(await setInvoicedMap(server, customer, id, false))) throw notInvoiced(`“${id}”`);
      }),
    );

  command('grant-seats', 'give Pro seats to the admin of an organisation that pays by invoice')
    .argument('<count>')
    .requiredOption('--until <date>', 'their last day, as year-month-day')
    .action(
      onCustomer(async (server, customer, count: string, { until }: { until: string }) => {
        const seats = seatsSchema.parse(count);
        await setInvoicedSeats(server, customer, { seats, expiresAt: endOfDay(until) });
        console.log(`Seats by invoice for the organisation that they run or start: ${seats}.`);
      }),
    );

  command('revoke-seats', 'take back seats given by invoice').action(
    onCustomer(async (server, customer) => {
      if (!(await setInvoicedSeats(server, customer, null))) throw notInvoiced('seats');
    }),
  );

  command('delete-account', 'delete an account and all its data, at its owner’s request')
    .requiredOption('--for-good', 'confirm that this cannot be undone')
    .action(async (typed: string) => {
      const { id, email } = await findCustomer(connect(), typed);
      await eraseAccount(connect(), id, email);
      console.log(`${email} is deleted.`);
    });
}
