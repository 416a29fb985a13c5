import { useState } from 'react';

import { isShape, symbolOf } from '@core/features/symbols';
import type { Draft } from '@core/model/draft';
import type { Layer } from '@core/model/layer';
import { capitalised } from '@features/layers/labels';
import { NewLayerSheet } from '@features/layers/NewLayerSheet';
import { useLayersFor } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import { SymbolMark, useCustomSymbol } from '@features/symbols/SymbolMark';
import { SymbolPicker } from '@features/symbols/SymbolPicker';
import { Button } from '@ui/Button';
import { FieldButton } from '@ui/FieldButton';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/Row';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';

export function DraftLayerAndSymbol({ draft, layer }: { draft: Draft; layer: Layer }) {
  const { drafts, notices } = useApp();
  const type = layer.geometryType;
  const fitting = useLayersFor(type);
  const [sheet, setSheet] = useState<'layer' | 'symbol' | null>(null);
  const close = () => setSheet(null);
  const symbol = symbolOf(draft, layer);
  const shapeName =
    useCustomSymbol(symbol.shape)?.name ?? (isShape(symbol.shape) ? symbol.shape : 'circle');
  const strokeName = draft.symbol?.color ? 'own colour' : 'as layer';

  const footer = (
    <Row>
      <Button
        large
        grow
        kind="outline"
        label="Same as layer"
        disabled={!draft.symbol}
        onPress={() => drafts.setSymbol(undefined)}
      />
      <Button large grow label="Done" onPress={close} />
    </Row>
  );

  return (
    <Row>
      <SelectField<string | null>
        grow
        label="Layer"
        options={[
          ...[...new Set([...fitting, layer])].map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: 'New layer', leading: <Icon name="plus" /> },
        ]}
        value={layer.id}
        onChange={(layerId) => (layerId === null ? setSheet('layer') : drafts.set({ layerId }))}
      />
      <FieldButton
        grow
        label="Symbol"
        value={capitalised(type === 'point' ? shapeName : strokeName)}
        leading={<SymbolMark symbol={symbol} type={type} size={20} />}
        onPress={() => setSheet('symbol')}
      />
      {sheet === 'layer' && (
        <NewLayerSheet
          type={type}
          onCreated={({ id }) => drafts.set({ layerId: id })}
          onClose={close}
        />
      )}
      {sheet === 'symbol' && (
        <Sheet title="Symbol" footer={footer} onClose={close}>
          <SymbolPicker
            symbol={symbol}
            type={type}
            onChange={(change) =>
              notices.attempt(() => drafts.setSymbol({ ...draft.symbol, ...change }))
            }
            onLeave={close}
          />
        </Sheet>
      )}
    </Row>
  );
}
