import { router } from 'expo-router';
import { View } from 'react-native';

import { useOpenPlacing } from '@features/placing/useOpenPlacing';
import { useApp } from '@features/shell/appContext';
import type { Problem } from '@state/maps/imports';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';

export function ProblemsSheet({ problems, onClose }: { problems: Problem[]; onClose: () => void }) {
  const { imports, notices } = useApp();
  const openPlacing = useOpenPlacing();
  const place = async (fileName: string, path: string) => {
    await notices.attempt(async () => openPlacing(await imports.adopt(fileName, path)));
    onClose();
  };
  const showPlans = () => {
    onClose();
    router.push('/plans');
  };
  const buttons = (
    <Row>
      <Button large grow kind="outline" label="OK" onPress={onClose} />
      {problems.some(({ needsPlan }) => needsPlan) && (
        <Button large grow label="See plans" onPress={showPlans} />
      )}
    </Row>
  );
  return (
    <Sheet
      title={problems.length > 1 ? `${problems.length} files not imported` : 'Not imported'}
      onClose={onClose}
      footer={buttons}
    >
      <View role="alert">
        {problems.map(({ fileName, message, needsPlan, comfort, placeable }, index) => (
          <ListRow
            key={index}
            title={fileName}
            leading={
              <Icon name={needsPlan ? 'lock-outline' : 'file-alert-outline'} tone="danger" />
            }
          >
            <Text>{message}</Text>
            {comfort ? <Text tone="muted">{comfort}</Text> : null}
            {placeable ? (
              <Row style={{ paddingTop: space.md }}>
                <Button
                  icon="map-marker-plus-outline"
                  label="Place it yourself"
                  onPress={() => place(fileName, placeable)}
                />
              </Row>
            ) : null}
          </ListRow>
        ))}
      </View>
    </Sheet>
  );
}
