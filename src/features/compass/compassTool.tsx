import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';

import type { Target } from '@core/model/target';
import type { MapTool } from '@features/map/mapTool';
import { useApp } from '@features/shell/appContext';
import { BarButton } from '@ui/BarButton';

import { GoToBanner } from './GoToBanner';
import { GoToLine } from './GoToLine';
import { GoToPanel } from './GoToPanel';
import { GO_TO_TOOL } from './useGoTo';

const withTarget = (Part: ComponentType<{ target: Target }>) =>
  function WithTarget() {
    const { target } = useStore(useApp().goTo);
    return target && <Part target={target} />;
  };

const Button = () => (
  <BarButton icon="compass-outline" label="Compass" onPress={() => router.navigate('/compass')} />
);

export const compassTool: MapTool = {
  id: GO_TO_TOOL,
  Button,
  OnMap: withTarget(GoToLine),
  Banner: withTarget(GoToBanner),
  Panel: withTarget(GoToPanel),
};
