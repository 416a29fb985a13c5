import { useState } from 'react';

import type { MapDoc } from '@core/model/mapDoc';
import { useOpenPlacing } from '@features/placing/useOpenPlacing';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { MenuSheet } from '@ui/MenuSheet';
import { PromptSheet } from '@ui/PromptSheet';

import { MapDetails } from './MapDetails';

export function MapMenu({ map, onClose }: { map: MapDoc; onClose: () => void }) {
  const { library, imports, notices } = useApp();
  const openPlacing = useOpenPlacing();
  const [step, setStep] = useState<'menu' | 'details' | 'rename' | 'delete'>('menu');

  switch (step) {
    case 'details':
      return <MapDetails map={map} onClose={onClose} />;
    case 'rename':
      return (
        <PromptSheet
          title="Rename map"
          field={{ label: 'Name' }}
          initial={map.name}
          onConfirm={(name) => library.rename(map.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          danger
          title={`Delete ${map.name}?`}
          message="The map is removed from this phone. Your placemarks, tracks and photos stay."
          confirmLabel="Delete map"
          onConfirm={() => library.remove(map.id)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={map.name}
          onClose={onClose}
          items={[
            {
              icon: 'information-outline',
              title: 'Details',
              stay: true,
              onPress: () => setStep('details'),
            },
            {
              icon: 'pencil-outline',
              title: 'Rename',
              stay: true,
              onPress: () => setStep('rename'),
            },
            map.placement !== null && {
              icon: 'map-marker-plus-outline',
              title: 'Correct its points',
              onPress: () => openPlacing(map.id),
            },
            map.source === 'import' &&
              map.state === 'ready' && {
                icon: 'file-replace-outline',
                title: 'New edition',
                detail: 'Swap the file. Features and geofences stay.',
                onPress: () => notices.attempt(() => imports.pickEdition(map.id)),
              },
            {
              icon: 'trash-can-outline',
              title: 'Delete',
              tone: 'danger',
              stay: true,
              onPress: () => setStep('delete'),
            },
          ]}
        />
      );
  }
}
