import type { Inspection } from './inspection';

export async function inspectFeatures(_inspection: Inspection): Promise<object> {
  return { outcome: 'refused', message: 'Backsight cannot read this kind of file.' };
}
