import { MAP_TOOLS } from './mapTools';

/** The same part of every tool that has it. */
export function ToolParts({ part }: { part: 'OnMap' | 'Banner' | 'Button' }) {
  return MAP_TOOLS.map(({ id, [part]: Part }) => Part && <Part key={id} />);
}
