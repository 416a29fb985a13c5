import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { draftPhotos, draftText, readDraftAttributes } from '@core/features/drafting';
import { TYPE_NOUNS } from '@core/features/geometry';
import { FIRST_LAYER_NAMES } from '@core/features/naming';
import type { Draft } from '@core/model/draft';
import type { Feature } from '@core/model/feature';
import { capitalised, featureTitle } from '@features/layers/labels';
import { useLayer } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { TextField } from '@ui/TextField';
import { useHardwareBack } from '@ui/useHardwareBack';
import { useSubmit } from '@ui/useSubmit';

import { AttributeField } from './AttributeField';
import { DiscardSheet } from './DiscardSheet';
import { DraftLayerAndSymbol } from './DraftLayerAndSymbol';
import { DraftPhotos } from './DraftPhotos';
import { DraftPosition } from './DraftPosition';

interface Props {
  draft: Draft;
  /** The feature that the draft changes, unless it is a new one. */
  saved: Feature | undefined;
  onDone: () => void;
}

export function DraftForm({ draft, saved, onDone }: Props) {
  const { drafts, layers, notices, platform } = useApp();
  const unkept = useStore(drafts, (state) => state.unkept);
  const [firstLayer] = useState(() =>
    layers.complete({ name: FIRST_LAYER_NAMES.point, geometryType: 'point' }),
  );
  const [chosenLayer, savedLayer] = [useLayer(draft.layerId), useLayer(saved?.layerId)];
  const layer = chosenLayer ?? savedLayer ?? layers.fitting('point') ?? firstLayer;
  const numbered = useMemo(() => layers.nextName(layer), [layers, layer]);
  const [question, setQuestion] = useState<'discard' | 'position' | null>(null);
  const [averaging, setAveraging] = useState(false);
  const [tried, setTried] = useState(false);
  const { errors, spilt } = readDraftAttributes(draft, saved, layer);
  const placing = draft.placing ?? saved;
  const isPoint = placing?.geometry.type === 'Point';

  const saving = useSubmit(async () => {
    setTried(true);
    if (errors.size) return;
    const feature = await drafts.save();
    platform.device.buzz();
    if (feature) notices.show(`Saved ${featureTitle(feature)}.`);
    onDone();
  });
  const discard = () => drafts.discard().then(onDone);
  const close = () =>
    draft.edited || averaging ? setQuestion('discard') : notices.attempt(discard);
  useHardwareBack(close, useIsFocused());

  const [mistake] = tried ? errors : [];
  const failure = mistake?.join(': ') ?? saving.error ?? unkept;
  const footer = (
    <>
      {failure ? <Banner tone="danger" text={failure} /> : null}
      <Button
        large
        label="Save"
        busy={saving.busy}
        disabled={averaging}
        onPress={draft.doubt ? () => setQuestion('position') : saving.submit}
      />
    </>
  );

  return (
    <Screen
      kind="form"
      title={isPoint ? 'Placemark' : capitalised(TYPE_NOUNS[layer.geometryType])}
      onBack={close}
      footer={footer}
    >
      <TextField
        label="Name"
        selectTextOnFocus={draft.name === null}
        value={draft.name ?? numbered}
        placeholder={draft.isNew ? numbered : undefined}
        onChangeText={(name) => drafts.set({ name })}
      />
      <DraftLayerAndSymbol draft={draft} layer={layer} />
      {isPoint && <DraftPosition draft={draft} placing={placing} onAveraging={setAveraging} />}
      <DraftPhotos photos={draftPhotos(draft, saved)} />
      <TextField
        multiline
        label="Note"
        value={draft.note}
        onChangeText={(note) => drafts.set({ note })}
      />
      {spilt.length > 0 && (
        <Banner
          text={`${layer.name} has no field for ${spilt.map(([key]) => key).join(', ')}, so that goes into the note.`}
        />
      )}
      {layer.schema.length > 0 && (
        <Section spaced title="Attributes">
          {layer.schema.map((field) => (
            <AttributeField
              key={field.key}
              field={field}
              text={draftText(draft, saved, field.key)}
              error={tried ? errors.get(field.key) : undefined}
              onChange={(text) => drafts.type(field.key, text)}
            />
          ))}
        </Section>
      )}
      {question === 'discard' && (
        <DiscardSheet draft={draft} onDiscard={discard} onClose={() => setQuestion(null)} />
      )}
      {question === 'position' && (
        <ConfirmSheet
          title="Save this position?"
          message={`${draft.doubt ?? ''} For a better one, wait for the signal and tap My position.`}
          cancelLabel="Wait"
          confirmLabel="Save anyway"
          onConfirm={() => {
            drafts.confirmPosition();
            void saving.submit();
          }}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}
