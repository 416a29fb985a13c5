import { router } from 'expo-router';

import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';

export function AddMapButtons() {
  const { imports, notices } = useApp();
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      <Button
        grow
        icon="tray-arrow-down"
        label="Import"
        onPress={() => notices.attempt(imports.pick)}
      />
      <Button grow kind="outline" label="Catalogue" onPress={() => router.navigate('/catalogue')} />
      <Button
        grow
        kind="outline"
        label="Online sources"
        onPress={() => router.push('/online-sources')}
      />
    </Row>
  );
}
