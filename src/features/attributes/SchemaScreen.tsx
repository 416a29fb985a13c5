import { useState } from 'react';
import { View } from 'react-native';

import { TYPE_NAMES } from '@core/attributes/fieldForm';
import type { Field, Layer } from '@core/model/layer';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Icon, type IconName } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';

import { FieldMenu } from './FieldMenu';
import { FieldSheet } from './FieldSheet';
import { ProLayerScreen } from './ProLayerScreen';
import { useUndoStack } from './useUndoStack';

const ICONS: Record<Field['type'], IconName> = {
  text: 'format-text',
  number: 'numeric',
  date: 'calendar-outline',
  choice: 'format-list-bulleted',
};

function Fields({ layer }: { layer: Layer }) {
  const { done, undoButton } = useUndoStack();
  const [editing, setEditing] = useState<{ old?: Field } | null>(null);
  const [inMenu, setInMenu] = useState<Field | null>(null);

  const row = (field: Field) => (
    <ListRow
      key={field.key}
      title={field.key}
      leading={
        <Thumb size={44}>
          <Icon name={ICONS[field.type]} />
        </Thumb>
      }
      controls={
        <IconButton
          icon="dots-vertical"
          label={`More for ${field.key}`}
          onPress={() => setInMenu(field)}
        />
      }
      onPress={() => setEditing({ old: field })}
    >
      <Text kind="small" tone="muted" numberOfLines={2}>
        {TYPE_NAMES[field.type]}
        {field.type === 'choice' && ` · ${field.options?.join(', ')}`}
      </Text>
    </ListRow>
  );

  return (
    <Screen
      title={`Fields of ${layer.name}`}
      actions={undoButton}
      footer={<Button large icon="plus" label="Add a field" onPress={() => setEditing({})} />}
    >
      {layer.schema.length ? (
        <View>{layer.schema.map(row)}</View>
      ) : (
        <EmptyState
          icon="form-textbox"
          text="No fields yet."
          detail="Add what you record for each feature, such as a diameter or a condition."
        />
      )}
      {editing && (
        <FieldSheet layer={layer} {...editing} onDone={done} onClose={() => setEditing(null)} />
      )}
      {inMenu && (
        <FieldMenu layer={layer} field={inMenu} onDone={done} onClose={() => setInMenu(null)} />
      )}
    </Screen>
  );
}

export const SchemaScreen = () => <ProLayerScreen tool="schemaEditing" Content={Fields} />;
