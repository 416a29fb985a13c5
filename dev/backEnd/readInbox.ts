import { originOf } from '../ports';

export interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

/** The mail that the local SMTP server took for one address, or for all; newest first. */
export const readInbox = async (to = ''): Promise<Mail[]> =>
  (await fetch(`${originOf('inbox')}/?${new URLSearchParams({ to })}`)).json();

export const latestCode = async (to: string): Promise<string> =>
  (await readInbox(to))[0]?.text.match(/\d{6}/)?.[0] ?? '';
