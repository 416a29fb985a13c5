import { router } from 'expo-router';
import { useState } from 'react';

import { ExportSheet } from '@features/exchange/ExportSheet';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { MenuSheet } from '@ui/MenuSheet';
import { PromptSheet } from '@ui/PromptSheet';

import { layerCounts } from './labels';
import { LayerStyleSheet } from './LayerStyleSheet';
import { useLayer, useTally } from './useFeatures';
import { useZoomToLayer } from './useZoomToLayer';

type Step = 'menu' | 'style' | 'rename' | 'export' | 'delete';

interface Props {
  layerId: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function LayerMenu({ layerId, onClose, onDeleted }: Props) {
  const { layers } = useApp();
  const layer = useLayer(layerId);
  const tally = useTally(layerId);
  const zoomTo = useZoomToLayer();
  const proPages = { schema: useProTool('schemaEditing'), table: useProTool('bulkEditing') };
  const [step, setStep] = useState<Step>('menu');
  if (!layer) return null;

  const filled = Boolean(tally?.count);
  const opens = (next: Step) => ({ stay: true, onPress: () => setStep(next) });
  const visits = (page: keyof typeof proPages) => ({
    trailing: proPages[page].locked ? <ProBadge /> : null,
    onPress: proPages[page].guard(() => router.push(`/layer/${layerId}/${page}`)),
  });

  switch (step) {
    case 'style':
      return <LayerStyleSheet layer={layer} onClose={onClose} />;
    case 'export':
      return <ExportSheet subject={{ kind: 'layer', layerId }} onClose={onClose} />;
    case 'rename':
      return (
        <PromptSheet
          title="Rename layer"
          field={{ label: 'Name' }}
          initial={layer.name}
          onConfirm={(name) => layers.rename(layerId, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          danger
          title={`Delete ${layer.name}?`}
          message={
            filled
              ? `This deletes its ${layerCounts(layer, tally).join(' and ')}, and cannot be undone.`
              : 'The layer is empty.'
          }
          confirmLabel="Delete layer"
          onConfirm={() => layers.remove(layerId).then(onDeleted)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={layer.name}
          onClose={onClose}
          items={[
            filled && {
              icon: 'fit-to-screen-outline',
              title: 'Zoom to',
              onPress: () => zoomTo(layerId),
            },
            { icon: 'palette-outline', title: 'Symbol and labels', ...opens('style') },
            { icon: 'pencil-outline', title: 'Rename', ...opens('rename') },
            { icon: 'form-select', title: 'Attribute fields', ...visits('schema') },
            { icon: 'table-edit', title: 'Table', ...visits('table') },
            filled && { icon: 'export-variant', title: 'Export', ...opens('export') },
            { icon: 'trash-can-outline', title: 'Delete', tone: 'danger', ...opens('delete') },
          ]}
        />
      );
  }
}
