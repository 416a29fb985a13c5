import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SymbolSet } from '@core/model/symbolSet';
import { formatCount } from '@core/units/number';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { PromptSheet } from '@ui/PromptSheet';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { mapInk, space } from '@ui/tokens';
import { Touch } from '@ui/Touch';
import { useSubmit } from '@ui/useSubmit';

import { SymbolMark } from './SymbolMark';

function Named({ id, name }: SymbolSet['symbols'][number]) {
  return (
    <>
      <SymbolMark symbol={{ shape: id, color: mapInk.accent }} size={40} />
      <Text kind="caption" numberOfLines={1}>
        {name}
      </Text>
    </>
  );
}

export function SymbolSetCard({ set: { id, ownerId, name, symbols } }: { set: SymbolSet }) {
  const { symbolSets, membership, platform } = useApp();
  const publisher = useStore(membership, ({ organisation }) =>
    organisation?.id === ownerId ? organisation.name : null,
  );
  const [step, setStep] = useState<'rename' | 'delete' | SymbolSet['symbols'][number] | null>(null);
  const onClose = () => setStep(null);
  const { guard } = useProTool('customSymbols');
  const adding = useSubmit(async () => symbolSets.addImages(id, await platform.device.pickFiles()));

  if (publisher !== null) {
    return (
      <Card>
        <View>
          <Text role="heading" kind="strong">
            {name}
          </Text>
          <Text kind="small" tone="muted">
            From {publisher}
          </Text>
        </View>
        <View style={styles.symbols}>
          {symbols.map((symbol) => (
            <View key={symbol.id} style={styles.symbol}>
              <Named {...symbol} />
            </View>
          ))}
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="xs">
        <View style={styles.title}>
          <Text role="heading" kind="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text kind="small" tone="muted">
            {symbols.length
              ? `${formatCount(symbols.length, 'symbol')} · tap one to remove it`
              : 'No symbols yet'}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={`Rename ${name}`}
          onPress={() => setStep('rename')}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${name}`}
          onPress={() => setStep('delete')}
        />
      </Row>
      <View style={styles.symbols}>
        {symbols.map((symbol) => (
          <Touch
            key={symbol.id}
            aria-label={`Remove ${symbol.name}`}
            onPress={() => setStep(symbol)}
            style={styles.symbol}
          >
            <Named {...symbol} />
          </Touch>
        ))}
      </View>
      <Button
        kind="outline"
        icon="image-plus"
        label="Add pictures"
        busy={adding.busy}
        onPress={guard(adding.submit)}
      />
      {adding.error ? <Banner tone="danger" text={adding.error} /> : null}
      {step === 'rename' && (
        <PromptSheet
          title="Rename symbol set"
          field={{ label: 'Name' }}
          initial={name}
          onConfirm={(typed) => symbolSets.rename(id, typed)}
          onClose={onClose}
        />
      )}
      {step !== null && step !== 'rename' && (
        <ConfirmSheet
          danger
          title={`Delete ${step === 'delete' ? name : step.name}?`}
          message="Points that use it stay, and are drawn as circles."
          confirmLabel="Delete"
          onConfirm={() =>
            step === 'delete' ? symbolSets.remove(id) : symbolSets.removeSymbol(id, step.id)
          }
          onClose={onClose}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  symbols: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  symbol: { width: '25%', maxWidth: 110, alignItems: 'center', gap: space.xs, padding: space.xs },
});
