import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';

export function AddMapButtons() {
  const { imports, notices } = useApp();
  // Without the icon, all three fit across a narrow phone.
  const roomy = useWindowDimensions().width >= 385;
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      <Button
        grow
        icon={roomy ? 'tray-arrow-down' : undefined}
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
