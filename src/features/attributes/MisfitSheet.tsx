import { useState } from 'react';

import type { MisfitError, Replacements } from '@core/attributes/redefine';
import { readAttribute } from '@core/features/attributes';
import type { Field } from '@core/model/layer';
import { formatCount } from '@core/units/number';
import { AttributeField } from '@features/placemark/AttributeField';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { useSubmit } from '@ui/useSubmit';

const MOST_SHOWN = 20;
const LONGEST_LABEL = 60;

interface Props {
  field: Field;
  problem: MisfitError;
  onConfirm: (replacements: Replacements) => Promise<void>;
  onClose: () => void;
}

/** Shows the values that a redefined field cannot hold, and asks what becomes of them. */
export function MisfitSheet({ field, problem: { misfits, spareKey }, onConfirm, onClose }: Props) {
  const shown = misfits.slice(0, MOST_SHOWN);
  const [texts, setTexts] = useState<Record<number, string>>({});
  const { submit, busy, error } = useSubmit(() =>
    onConfirm(
      new Map(shown.map(({ value }, at) => [value, readAttribute(field, texts[at] ?? '')])),
    ),
  );
  const footer = (
    <>
      {error ? <Banner tone="danger" text={error} /> : null}
      <Row>
        <Button large grow kind="outline" label="Back" onPress={onClose} />
        <Button large grow label="Save" busy={busy} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Sheet
      sticky
      title={`${formatCount(misfits.length, 'value does', 'values do')} not fit`}
      onClose={onClose}
      footer={footer}
    >
      <Text>
        Give each a new value, or leave it blank to keep it in a new text field, “{spareKey}”.
      </Text>
      {shown.map(({ value, count }, at) => (
        <AttributeField
          key={at}
          field={{
            ...field,
            key: `“${String(value).slice(0, LONGEST_LABEL)}” in ${formatCount(count, 'feature')}`,
          }}
          text={texts[at] ?? ''}
          onChange={(text) => setTexts({ ...texts, [at]: text })}
        />
      ))}
      {misfits.length > MOST_SHOWN && (
        <Text tone="muted">These are the most common. The rest are kept in “{spareKey}”.</Text>
      )}
    </Sheet>
  );
}
