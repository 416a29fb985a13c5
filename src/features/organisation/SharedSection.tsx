import { useState } from 'react';
import { useStore } from 'zustand';

import type { Organisation, Shared } from '@core/api/organisations';
import { formatCount } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { SymbolMark } from '@features/symbols/SymbolMark';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { MenuSheet } from '@ui/MenuSheet';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';
import { mapInk } from '@ui/tokens';
import { useSubmit } from '@ui/useSubmit';

const NOTES = {
  admin:
    'Publish one of your layers as a template (its fields and symbol, never its features), or a ' +
    'symbol set. Publish it again after a change.',
  member:
    'What your admin publishes is kept for use offline. Pick a template when you make a layer.',
};
const AFTER_WITHDRAWAL = {
  template: 'Layers that were made from it stay as they are.',
  symbolSet: 'Members’ points that use it stay, and are drawn as circles.',
};

function rowOf(item: Shared) {
  const [detail, mark] =
    item.kind === 'template'
      ? [
          `Template · ${formatCount(item.schema.length, 'field')}`,
          { symbol: item.symbol, type: item.geometryType },
        ]
      : [
          `Symbol set · ${formatCount(item.symbols.length, 'symbol')}`,
          { symbol: { shape: item.symbols[0]?.id ?? 'circle', color: mapInk.accent } },
        ];
  const leading = (
    <Thumb size={48}>
      <SymbolMark {...mark} />
    </Thumb>
  );
  return { title: item.name, detail, leading };
}

function PublishButton({ id }: Organisation) {
  const { membership, layers, symbolSets, notices } = useApp();
  const ownLayers = useStore(layers, (state) => state.layers);
  const sets = useStore(symbolSets, (state) => state.sets);
  const [choosing, setChoosing] = useState(false);
  const { submit, busy, error } = useSubmit(async (name: string, publish: () => Promise<void>) => {
    await publish();
    notices.show(`${name} is published.`);
  });
  const items = [
    ...Object.values(ownLayers).map((layer) => ({
      ...rowOf({ ...layer, kind: 'template' }),
      onPress: () => submit(layer.name, () => membership.publishTemplate(layer)),
    })),
    ...sets
      .filter(({ ownerId }) => ownerId !== id)
      .map((set) => ({
        ...rowOf({ ...set, kind: 'symbolSet' }),
        onPress: () => submit(set.name, () => membership.publishSymbolSet(set)),
      })),
  ];
  const choose = () =>
    items.length
      ? setChoosing(true)
      : notices.show('Make a layer or a symbol set first, under Data.');
  return (
    <>
      <Button kind="outline" icon="share-outline" label="Publish" busy={busy} onPress={choose} />
      {error ? <Banner tone="danger" text={error} /> : null}
      {choosing && <MenuSheet title="Publish" items={items} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function SharedSection(organisation: Organisation) {
  const { membership } = useApp();
  const shared = useStore(membership, (state) => state.shared);
  const [doomed, setDoomed] = useState<Shared | null>(null);
  const admin = organisation.role === 'admin';
  return (
    <>
      <Section title="Templates and symbols">
        {shared.map((item) => (
          <ListRow
            key={item.kind + item.id}
            {...rowOf(item)}
            controls={
              admin && (
                <IconButton
                  icon="close"
                  label={`Withdraw ${item.name}`}
                  onPress={() => setDoomed(item)}
                />
              )
            }
          />
        ))}
      </Section>
      <Text kind="small" tone="muted">
        {NOTES[organisation.role]}
      </Text>
      {admin && <PublishButton {...organisation} />}
      {doomed && (
        <ConfirmSheet
          danger
          title={`Withdraw ${doomed.name}?`}
          message={AFTER_WITHDRAWAL[doomed.kind]}
          confirmLabel="Withdraw"
          onConfirm={() => membership.withdraw({ kind: doomed.kind, id: doomed.id })}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}
