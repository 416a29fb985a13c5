import { SYMBOL_SIZES } from '@core/features/symbols';
import type { Layer } from '@core/model/layer';
import { useApp } from '@features/shell/appContext';
import { SymbolPicker } from '@features/symbols/SymbolPicker';
import { Button } from '@ui/Button';
import { Segmented } from '@ui/Segmented';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';

/** Each choice takes effect at once. */
export function LayerStyleSheet({ layer, onClose }: { layer: Layer; onClose: () => void }) {
  const { layers, notices } = useApp();
  const restyle = (look: Parameters<typeof layers.restyle>[1]) =>
    notices.attempt(() => layers.restyle(layer.id, look));
  return (
    <Sheet
      title={`Style ${layer.name}`}
      onClose={onClose}
      footer={<Button large label="Done" onPress={onClose} />}
    >
      <SelectField<string | boolean>
        label="Labels"
        options={[
          { value: false, label: 'None' },
          { value: true, label: 'Name' },
          ...layer.schema.map(({ key }) => ({ value: key, label: key, detail: 'Attribute' })),
        ]}
        value={layer.labelled && (layer.labelKey ?? true)}
        onChange={(choice) =>
          restyle(
            choice === false
              ? { labelled: false }
              : { labelled: true, labelKey: choice === true ? undefined : choice },
          )
        }
      />
      <Segmented<number>
        label="Size"
        options={SYMBOL_SIZES}
        value={layer.symbol.size}
        onChange={(size) => restyle({ symbol: { size } })}
      />
      <SymbolPicker
        symbol={layer.symbol}
        type={layer.geometryType}
        onChange={(symbol) => restyle({ symbol })}
        onLeave={onClose}
      />
    </Sheet>
  );
}
