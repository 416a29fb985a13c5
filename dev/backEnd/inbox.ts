import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { portOf } from '../ports';
import { listen, type Stop } from './listen';
import type { Mail } from './readInbox';

const MOST_KEPT = 1000;

/** An SMTP server that delivers nowhere, and lists what it took, newest first. */
export async function startInbox(): Promise<Stop> {
  let kept: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ messageId: id = '', subject = '', text = '' }) => {
        const copies = envelope.rcptTo.map(({ address }) => ({ id, to: address, subject, text }));
        kept = [...copies, ...kept].slice(0, MOST_KEPT);
        done();
      }, done);
    },
  });
  // A failure to listen is thrown below; a dropped client is no failure.
  smtp.on('error', () => {});
  await once(smtp.listen(portOf('smtp'), '127.0.0.1'), 'listening');
  const stopListing = await listen(
    'inbox',
    express().get('/', ({ query }, response) => {
      response.json(kept.filter(({ to }) => !query.to || to === query.to));
    }),
  );
  return () => {
    smtp.close();
    stopListing();
  };
}
