import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import type { Layer } from '@core/model/layer';
import { PRO_TOOLS, type ProTool } from '@core/plans';
import { useLayer } from '@features/layers/useFeatures';
import { useProTool } from '@features/plans/useProTool';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';

interface Props {
  tool: ProTool;
  Content: ComponentType<{ layer: Layer }>;
}

/** Shows a Pro tool on the route's layer, or why it cannot. */
export function ProLayerScreen({ tool, Content }: Props) {
  const layer = useLayer(useLocalSearchParams<{ id: string }>().id);
  const { locked, guard } = useProTool(tool);
  if (layer && !locked) return <Content layer={layer} />;
  return (
    <Screen title={PRO_TOOLS[tool]}>
      {layer ? (
        <EmptyState
          icon="lock-outline"
          text="This tool is on the Pro plan."
          detail="You can still edit each feature and export the layer."
        >
          <Button label="See plans" onPress={guard(() => {})} />
        </EmptyState>
      ) : (
        <EmptyState icon="layers-off-outline" text="This layer has been deleted." />
      )}
    </Screen>
  );
}
