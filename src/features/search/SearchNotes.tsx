import { router } from 'expo-router';

import { ConnectionError } from '@core/api/errors';
import { messageOf } from '@core/errors';
import { PlanError } from '@core/plans';
import { writeThreeWords } from '@core/search/threeWords';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';

import type { Search } from './useSearch';

const SEE_PLANS = { label: 'See plans', onPress: () => router.push('/plans') };

/** What kept a search from an answer. */
export function SearchNotes({
  search,
  onRetype,
}: {
  search: Search;
  onRetype(text: string): void;
}) {
  const { foreign, error, places } = search;
  const { problem } = search.coordinate;
  return (
    <>
      {foreign && (
        <Card>
          <Text kind="strong">This looks like a what3words address.</Text>
          <Text>
            That is another system, which Backsight cannot read: the same words mean a different
            place here. Ask the sender for coordinates, unless the words came from Backsight.
          </Text>
          <Button
            kind="outline"
            label="Read as a Backsight address"
            onPress={() => onRetype(writeThreeWords(foreign))}
          />
        </Card>
      )}
      {problem && !places.length && !foreign && (
        <Banner
          text={problem.message}
          action={problem instanceof PlanError ? SEE_PLANS : undefined}
        />
      )}
      {error instanceof ConnectionError ? (
        <Banner
          icon="cloud-off-outline"
          text={`${error.message}. Coordinates and your own data can be found without one.`}
        />
      ) : (
        error && <Banner tone="danger" text={messageOf(error)} />
      )}
    </>
  );
}
