import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';

export function ExportAllSection() {
  const { dataExport, imports, notices } = useApp();
  return (
    <Section title="Your data">
      <ListRow
        title="Export all data"
        detail="One zip of layers, photos, tracks, geofences and symbols"
        onPress={() => notices.attempt(dataExport.exportAll)}
      />
      <ListRow
        title="Restore from a zip"
        detail="Adds what this phone lacks, and makes no duplicates"
        onPress={() => notices.attempt(imports.pick)}
      />
    </Section>
  );
}
