export async function inspectNmea(_file: string): Promise<object> {
  return { outcome: 'refused', message: 'Backsight cannot read this kind of file.' };
}
