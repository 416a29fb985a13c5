import { useApp } from '@features/shell/appContext';
import type { ExportFile } from '@state/exchange/exportFile';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

/** Says what a format could not hold, before the file leaves the phone. */
export function WarningsSheet({ file }: { file: ExportFile }) {
  const { dataExport, notices } = useApp();
  const share = () => notices.attempt(() => dataExport.share(file));
  return (
    <Sheet
      sticky
      title="Before you share"
      onClose={dataExport.dismiss}
      footer={<Button large icon="export-variant" label="Share" onPress={share} />}
    >
      {file.warnings.map((warning) => (
        <Row key={warning} style={{ alignItems: 'flex-start' }}>
          <Icon name="information-outline" tone="accent" />
          <Text style={{ flex: 1 }}>{warning}</Text>
        </Row>
      ))}
      <Text kind="small" tone="muted">
        The data on this phone is unchanged.
      </Text>
    </Sheet>
  );
}
