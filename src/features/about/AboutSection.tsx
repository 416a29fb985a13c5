import Constants from 'expo-constants';
import { router } from 'expo-router';

import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';

export function AboutSection() {
  return (
    <Section title="About">
      <ListRow
        title="Credits and licences"
        detail={`Backsight ${Constants.expoConfig?.version ?? ''}`}
        onPress={() => router.push('/about')}
      />
    </Section>
  );
}
