import { router } from 'expo-router';

import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';

export function SupportSection() {
  return (
    <Section title="Support">
      <ListRow
        title="Write to support"
        detail="Ask a question, and read our answers"
        onPress={() => router.push('/support')}
      />
    </Section>
  );
}
