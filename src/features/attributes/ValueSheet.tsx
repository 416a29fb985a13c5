import { useState } from 'react';

import type { Column } from '@core/attributes/columns';
import { AttributeField } from '@features/placemark/AttributeField';
import { useApp } from '@features/shell/appContext';
import type { Selection } from '@state/attributes/bulkEdits';
import { Button } from '@ui/Button';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';
import { useSubmit } from '@ui/useSubmit';

import type { Done } from './useUndoStack';

interface Props {
  /** What is being changed, such as "Culvert 3" or "12 points". */
  subject: string;
  selection: Selection;
  column: Column;
  /** Given where the user may pick another column. */
  columns?: Column[];
  initial?: string;
  onDone: Done;
  onClose: () => void;
}

/** Sets one column, in one row or in many. */
export function ValueSheet({
  subject,
  selection,
  columns,
  initial = '',
  onDone,
  onClose,
  ...first
}: Props) {
  const { bulkEdits } = useApp();
  const [{ column, text }, setEntry] = useState({ column: first.column, text: initial });
  const clearing = !text.trim();
  const { submit, busy, error } = useSubmit(async () => {
    const undo = await bulkEdits.setValue(selection, column.id, text);
    const message = `${clearing ? 'Cleared' : 'Set'} “${column.field.key}” for ${subject}.`;
    onDone(undo, selection.ids.size > 1 ? message : undefined);
    onClose();
  });
  const save = (
    <Button
      large
      kind={clearing ? 'outline' : 'primary'}
      label={clearing ? 'Clear the value' : 'Save'}
      busy={busy}
      onPress={submit}
    />
  );
  return (
    <Sheet sticky title={subject} onClose={onClose} footer={save}>
      {columns && (
        <SelectField
          label="Column"
          value={column}
          options={columns.map((value) => ({ value, label: value.field.key }))}
          onChange={(next) => setEntry({ column: next, text: '' })}
        />
      )}
      <AttributeField
        field={column.field}
        text={text}
        error={error}
        onChange={(typed) => setEntry({ column, text: typed })}
      />
    </Sheet>
  );
}
