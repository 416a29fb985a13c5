import { useState } from 'react';

import { fenceBbox } from '@core/geofences/rules';
import type { Geofence } from '@core/model/geofence';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { MenuSheet } from '@ui/MenuSheet';

import { FenceTermsSheet } from './FenceTermsSheet';

export function FenceMenu({ fence, onClose }: { fence: Geofence; onClose: () => void }) {
  const { geofences, fenceDraft } = useApp();
  const goToMap = useGoToMap();
  const [step, setStep] = useState<'menu' | 'edit' | 'delete'>('menu');
  const visit = (tool?: string) =>
    goToMap({ mapId: fence.mapId ?? undefined, show: fenceBbox(fence), tool });

  function reshape(): void {
    fenceDraft.reshape(fence);
    visit('geofence');
  }

  switch (step) {
    case 'edit':
      return (
        <FenceTermsSheet
          title="Edit geofence"
          initial={fence}
          onSave={(terms) => geofences.update(fence.id, terms)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          danger
          title={`Delete ${fence.name}?`}
          message="To keep it for later with no alerts, switch it off instead."
          confirmLabel="Delete geofence"
          onConfirm={() => geofences.remove(fence.id)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={fence.name}
          onClose={onClose}
          items={[
            { icon: 'map-outline', title: 'Show on map', onPress: () => visit() },
            {
              icon: 'pencil-outline',
              title: 'Name, alert and scope',
              stay: true,
              onPress: () => setStep('edit'),
            },
            { icon: 'vector-polygon', title: 'Change shape', onPress: reshape },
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
