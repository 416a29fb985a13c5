import { logger } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { ApiError } from '@core/api/errors';

/** Mail is plain text, so what users wrote stays text. */
export type SendMail = (message: { to: string; subject: string; text: string }) => Promise<void>;

const TIMEOUT_MS = 15_000;

export const smtpMail =
  (url: string, from: string): SendMail =>
  async ({ to, subject, text }) => {
    try {
      if (!url) throw new Error('SMTP_URL is not set');
      await createTransport({
        url,
        connectionTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      }).sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (error) {
      logger.error('Mail was not sent', error);
      throw new ApiError('unavailable', 'The e-mail could not be sent. Try again in a moment.');
    }
  };
