import { emailSchema } from '@core/api/account';
import { UserError } from '@core/errors';

/** The addresses in a list as people type it, or paste it from a spreadsheet or a mail's To line. */
export function readAddresses(typed: string): string[] {
  const words = typed
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap((entry) => {
      const parts = entry.match(/[^\s<>]+/g) ?? [];
      // In "A Name <a@example.com>", the name is no mistake.
      return entry.includes('<') ? parts.filter((part) => part.includes('@')) : parts;
    });
  if (!words.length) throw new UserError('Type an e-mail address.');
  const addresses = words.map((word) => {
    const { data } = emailSchema.safeParse(word);
    if (!data) throw new UserError(`“${word}” is not an e-mail address.`);
    return data;
  });
  return [...new Set(addresses)];
}
