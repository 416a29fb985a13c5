import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { type FenceTerms, fenceTermsSchema } from '@core/model/geofence';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { FormField } from '@ui/FormField';
import { Row } from '@ui/Row';
import { Section } from '@ui/Section';
import { Segmented } from '@ui/Segmented';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

const TRIGGERS = [
  { value: 'enter', label: 'Entering' },
  { value: 'exit', label: 'Leaving' },
  { value: 'both', label: 'Both' },
];

const SCOPES = [
  { value: 'map', label: 'This map' },
  { value: 'global', label: 'Global' },
];

interface Props {
  title: string;
  initial: FenceTerms & { mapId?: string | null };
  onSave: (terms: FenceTerms) => Promise<void>;
  onClose: () => void;
}

export function FenceTermsSheet({ title, initial, onSave, onClose }: Props) {
  const { geofences, library, entitlement, notices } = useApp();
  const { locked } = useProTool('globalGeofences');
  const mapId = useStore(geofences, ({ lastMapId }) => initial.mapId ?? lastMapId);
  const mapName = useStore(library, ({ maps }) => maps[mapId ?? '']?.name);
  const { control, handleSubmit, formState } = useForm<FenceTerms>({
    resolver: zodResolver(fenceTermsSchema),
    defaultValues: initial,
  });
  const trigger = useController({ control, name: 'trigger' }).field;
  const scope = useController({ control, name: 'scope' }).field;

  const save = handleSubmit((terms) => notices.attempt(() => onSave(terms).then(onClose)));

  const chooseScope = (chosen: string) =>
    notices.attempt(() => {
      if (chosen === 'global') entitlement.require('globalGeofences');
      scope.onChange(chosen);
    });

  return (
    <Sheet
      sticky
      title={title}
      onClose={onClose}
      footer={<Button large label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <FormField selectTextOnFocus label="Name" control={control} name="name" />
      <Section spaced title="Alert on">
        <Segmented
          label="Alert on"
          options={TRIGGERS}
          value={trigger.value}
          onChange={trigger.onChange}
        />
      </Section>
      <Section spaced title="Scope">
        <Segmented label="Scope" options={SCOPES} value={scope.value} onChange={chooseScope} />
        <Row>
          <Text kind="small" tone="muted" style={{ flex: 1 }}>
            {scope.value === 'map' &&
              `Watched while ${mapName ? `“${mapName}”` : 'its map'} is the map last opened. `}
            A global geofence is watched whichever map is open.
          </Text>
          {locked && <ProBadge />}
        </Row>
      </Section>
    </Sheet>
  );
}
