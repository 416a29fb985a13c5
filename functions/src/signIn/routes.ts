import { CODE_MINUTES, sendCode, verifyCode } from '@core/api/account';

import { route } from '../http/route';
import { claimAccount } from './claimAccount';
import { issueCode, redeemCode } from './codes';

// Nothing looks for an account until a code is right, so no answer tells who has one.
export const signInRoutes = [
  route(sendCode, async ({ email }, { db, mail }) => {
    const code = await issueCode(db, email);
    await mail({
      to: email,
      subject: 'Your Backsight code',
      text:
        `Your code is ${code}.\n\n` +
        `Type it into Backsight within ${CODE_MINUTES} minutes. It works once. ` +
        'Give it to nobody: it opens your account.\n\n' +
        'If you did not ask for it, you can ignore this message.\n',
    });
    return {};
  }),
  route(verifyCode, async ({ email, code, password }, { db, auth }) => {
    await redeemCode(db, email, code);
    return { customToken: await auth.createCustomToken(await claimAccount(auth, email, password)) };
  }),
];
