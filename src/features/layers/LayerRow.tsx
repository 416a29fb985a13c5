import { router } from 'expo-router';

import type { Layer } from '@core/model/layer';
import { useApp } from '@features/shell/appContext';
import { SymbolMark } from '@features/symbols/SymbolMark';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { Thumb } from '@ui/Thumb';

import { useLayerSummary } from './useLayerSummary';

interface Props {
  layer: Layer;
  onMenu: (id: string) => void;
  /** In the panel under the map. */
  compact?: boolean;
}

export function LayerRow({ layer, onMenu, compact }: Props) {
  const { layers, notices } = useApp();
  const { id, name, visible } = layer;
  const summary = useLayerSummary(layer);
  return (
    <ListRow
      title={name}
      detail={visible ? summary : `${summary} · hidden`}
      leading={
        <Thumb size={compact ? 40 : undefined}>
          <SymbolMark symbol={layer.symbol} type={layer.geometryType} />
        </Thumb>
      }
      controls={
        <>
          <IconButton
            icon={visible ? 'eye-outline' : 'eye-off-outline'}
            tone={visible ? 'ink' : 'outline'}
            label={`${visible ? 'Hide' : 'Show'} ${name}`}
            onPress={() => notices.attempt(() => layers.restyle(id, { visible: !visible }))}
          />
          <IconButton
            icon="dots-vertical"
            label={`Options for ${name}`}
            onPress={() => onMenu(id)}
          />
        </>
      }
      onPress={() => router.push(`/layer/${id}`)}
    />
  );
}
