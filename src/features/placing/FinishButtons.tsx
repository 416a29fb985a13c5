import { useNavigation } from 'expo-router';

import type { MapDoc } from '@core/model/mapDoc';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import type { Progress } from '@state/maps/library';
import { Button } from '@ui/Button';
import { goBack } from '@ui/goBack';
import { ProgressBar } from '@ui/ProgressBar';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

interface Props {
  map: MapDoc;
  progress: Progress | undefined;
  fitted: boolean;
  onAdd: () => void;
}

export function FinishButtons({ map, progress, fitted, onAdd }: Props) {
  const { placing, library, notices } = useApp();
  const navigation = useNavigation();
  const goToMap = useGoToMap();

  async function finish() {
    if (!(await placing.finish()) || !navigation.isFocused()) return;
    goBack();
    goToMap({ mapId: map.id });
  }

  if (progress) {
    return (
      <>
        <Text kind="strong">Placing the map, {Math.round(progress.fraction * 100)}%</Text>
        <ProgressBar label={map.name} fraction={progress.fraction} />
        <Button large kind="outline" label="Cancel" onPress={() => library.stopWork(map.id)} />
      </>
    );
  }
  return (
    <Row>
      <Button
        large
        grow
        kind={fitted ? 'outline' : 'primary'}
        icon="plus"
        label="Add point"
        onPress={onAdd}
      />
      {fitted && <Button large grow label="Place map" onPress={() => notices.attempt(finish)} />}
    </Row>
  );
}
