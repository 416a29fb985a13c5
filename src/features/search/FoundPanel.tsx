import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { sheetCovers } from '@core/library/coverage';
import { useGoTo } from '@features/compass/useGoTo';
import { useCoveringMap } from '@features/map/useCoveringMap';
import { useOpenMap } from '@features/map/useOpenMap';
import { useStartPlacemark } from '@features/placemark/useStartPlacemark';
import { useApp } from '@features/shell/appContext';
import type { Found } from '@state/online';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';

import { useDetailWithDistance } from './useDetailWithDistance';
import { WORD_ADDRESS } from './useResultGroups';
import { WordAddressLine } from './WordAddressLine';

function OffSheetNote({ at }: { at: LonLat }) {
  const { mapView, notices } = useApp();
  const { frame } = useOpenMap();
  const better = useCoveringMap(at);
  if (!frame || sheetCovers(frame.sheet, at)) return null;

  const text = 'This place is off the open map.';
  if (!better) return <Banner text={text} />;
  const turnToIt = async () => {
    await better.open();
    mapView.show(at);
  };
  return (
    <Banner
      text={`${text} “${better.name}” covers it.`}
      action={{ label: 'Open it', onPress: () => notices.attempt(turnToIt) }}
    />
  );
}

function FoundCard({ found }: { found: Found }) {
  const { name, at } = found;
  const { mapView } = useApp();
  const goTo = useGoTo();
  const startPlacemark = useStartPlacemark();
  const detail = useDetailWithDistance(found);
  const close = () => mapView.setTool(null);
  const save = () => {
    close();
    startPlacemark({ at, name });
  };
  return (
    <>
      <View>
        <SheetHeader title={name} onClose={close} />
        <Text kind="small" tone="muted">
          {detail}
        </Text>
      </View>
      {found.detail !== WORD_ADDRESS && <WordAddressLine at={at} />}
      <OffSheetNote at={at} />
      <Row>
        <Button
          large
          grow
          kind="outline"
          icon="map-marker-plus-outline"
          label="Save"
          onPress={save}
        />
        <Button
          large
          grow
          icon="navigation-variant"
          label="Go to"
          onPress={() => goTo({ at, name })}
        />
      </Row>
    </>
  );
}

export function FoundPanel() {
  const found = useStore(useApp().search, (state) => state.found);
  return found && <FoundCard found={found} />;
}
