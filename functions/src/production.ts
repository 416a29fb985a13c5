import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { smtpMail } from './mail';
import { createServer, type Server } from './server';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of all mail' });

export const SECRETS = [smtpUrl];

let server: Server | undefined;

/** The real services, from the project's settings and secrets. */
export const productionServer = (): Server =>
  (server ??= createServer(initializeApp(), {
    mail: smtpMail(smtpUrl.value(), mailFrom.value()),
  }));
