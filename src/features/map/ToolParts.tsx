import { GuardedPart } from '@features/shell/CrashGuard';

import { MAP_TOOLS } from './mapTools';

/** The same part of every tool that has it. */
export function ToolParts({ part }: { part: 'OnMap' | 'Banner' | 'Button' }) {
  return MAP_TOOLS.map(
    ({ id, [part]: Part }) =>
      Part && (
        <GuardedPart key={id}>
          <Part />
        </GuardedPart>
      ),
  );
}
