import { useState } from 'react';

import { BARE_TESTS, type Filter, type Order, VALUE_TESTS } from '@core/attributes/arrangeRows';
import type { Column } from '@core/attributes/columns';
import { UserError } from '@core/errors';
import { readAttribute } from '@core/features/attributes';
import { AttributeField } from '@features/placemark/AttributeField';
import { Button } from '@ui/Button';
import { Chip } from '@ui/Chips';
import { Row } from '@ui/Row';
import { Section } from '@ui/Section';
import { Sheet } from '@ui/Sheet';
import { useSubmit } from '@ui/useSubmit';

const SORT_LABELS = {
  text: ['A to Z', 'Z to A'],
  choice: ['A to Z', 'Z to A'],
  number: ['Lowest first', 'Highest first'],
  date: ['Oldest first', 'Newest first'],
};

interface Props {
  column: Column;
  onSort: (order: Order) => void;
  onFilter: (filter: Filter) => void;
  onClose: () => void;
}

/** Sorts or filters by one column. */
export function ColumnSheet({ column, onSort, onFilter, onClose }: Props) {
  const { field } = column;
  const [test, setTest] = useState(VALUE_TESTS[field.type][0]);
  const [text, setText] = useState('');
  const bare = BARE_TESTS.includes(test);
  const { submit, error } = useSubmit(() => {
    const value = bare ? undefined : readAttribute(field, text);
    if (!bare && value === undefined) throw new UserError('Give a value to compare with.');
    onFilter({ column, test, value });
    onClose();
  });

  return (
    <Sheet
      title={field.key}
      onClose={onClose}
      footer={<Button large label="Filter" onPress={submit} />}
    >
      <Row>
        {SORT_LABELS[field.type].map((label, index) => (
          <Button
            key={label}
            grow
            kind="outline"
            icon={index ? 'arrow-down' : 'arrow-up'}
            label={label}
            onPress={() => {
              onSort({ column, descending: index > 0 });
              onClose();
            }}
          />
        ))}
      </Row>
      <Section title="Show rows where it">
        <Row role="radiogroup" aria-label="Test" style={{ flexWrap: 'wrap', rowGap: 0 }}>
          {[...VALUE_TESTS[field.type], ...BARE_TESTS].map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each}
              on={each === test}
              onPress={() => setTest(each)}
            />
          ))}
        </Row>
      </Section>
      {!bare && (
        <AttributeField
          field={{ ...field, key: 'Value' }}
          text={text}
          error={error}
          onChange={setText}
        />
      )}
    </Sheet>
  );
}
