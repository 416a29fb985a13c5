import type { CardOutcome } from '../../test/billing/fakeBilling';

const CHOICES: [string, CardOutcome][] = [
  ['Approve', 'paid'],
  ['Decline', 'declined'],
  ['Hold', 'held'],
  ['Cancel', null],
];

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, css: string, text = '') {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.textContent = text;
  return made;
}

/** The fake store's payment sheet. Like a real one, it lies over the app and is no part of it. */
export const showStoreSheet = (itemId: string) =>
  new Promise<CardOutcome>((resolve) => {
    const sheet = element(
      'dialog',
      'margin: auto 0 0; width: 100%; max-width: none; box-sizing: border-box; padding: 20px;' +
        'border: 0; border-radius: 16px 16px 0 0; font: 16px/1.4 system-ui, sans-serif',
    );
    sheet.ariaLabel = 'Test store';
    sheet.append(
      element('h2', 'margin: 0', 'Test store'),
      element('p', 'margin: 4px 0 12px', `${itemId}, on the test card. No money moves.`),
      ...CHOICES.map(([label, outcome]) => {
        const css = 'width: 100%; height: 48px; margin-top: 8px; font: inherit';
        const onclick = () => {
          resolve(outcome);
          sheet.close();
        };
        return Object.assign(element('button', css, label), { onclick });
      }),
    );
    sheet.onclose = () => {
      resolve(null);
      sheet.remove();
    };
    document.body.append(sheet);
    sheet.showModal();
  });
