import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useMapTap } from '@features/map/mapStage';
import type { MapTool } from '@features/map/mapTool';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { BarButton } from '@ui/BarButton';

import { openEditor, useStartPlacemark } from './useStartPlacemark';

function PlacemarkButton() {
  return (
    <BarButton
      primary
      icon="map-marker-plus-outline"
      label="Placemark"
      onPress={useStartPlacemark()}
    />
  );
}

function LongPress() {
  const start = useStartPlacemark();
  useMapTap(
    'areas',
    (at) => {
      start({ at });
      return true;
    },
    'longPress',
  );
  return null;
}

function UnsavedBanner() {
  const unsaved = useStore(useApp().drafts, ({ draft }) => draft?.edited);
  if (!useIsFocused() || !unsaved) return null;
  return (
    <Banner
      floating
      icon="map-marker-alert-outline"
      text="A placemark is not saved yet."
      action={{ label: 'Continue', onPress: openEditor }}
    />
  );
}

export const placemarkTool: MapTool = {
  id: 'placemark',
  OnMap: LongPress,
  Banner: UnsavedBanner,
  Button: PlacemarkButton,
};
