import { useState } from 'react';

import licences from '@assets/generated/licences.json';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

import { DATA_CREDITS } from './credits';

export function AboutScreen() {
  const [open, setOpen] = useState<(typeof licences)[number] | null>(null);
  return (
    <Screen title="Credits and licences">
      <Section title="Data">
        {DATA_CREDITS.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </Section>
      <Section title="Software">
        {licences.map((each) => (
          <ListRow
            key={each.name}
            title={each.name}
            detail={each.licence}
            onPress={each.text ? () => setOpen(each) : undefined}
          />
        ))}
      </Section>
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          <Text kind="small">{open.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
