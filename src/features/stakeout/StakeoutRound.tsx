import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { STAKEOUT_M } from '@core/measure/stakeout';
import type { Target } from '@core/model/target';
import { formatCount, formatNumber } from '@core/units/number';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { Row } from '@ui/Row';
import { useSubmit } from '@ui/useSubmit';

function Steps({ layerId, close }: { layerId: string; close: boolean }) {
  const { stakeout, layers, notices } = useApp();
  const visited = useStore(stakeout, (state) => state.visited[layerId]?.length ?? 0);
  const total = useStore(layers, ({ tallies }) => tallies[layerId]?.count);
  const [asking, setAsking] = useState<'restart' | 'from afar' | null>(null);
  useEffect(() => {
    void notices.attempt(() => stakeout.loadVisits(layerId));
  }, [notices, stakeout, layerId]);

  const { submit: step } = useSubmit((how: 'visited' | 'skipped') =>
    notices.attempt(async () => {
      const { next, count, undo } = await stakeout.step(how);
      const progress = `${formatNumber(count)} of ${formatCount(total ?? 0, 'point')} visited.`;
      const onward = next ? ` Next: ${next.name}.` : '';
      notices.show(progress + onward, { label: 'Undo', run: undo });
    }),
  );

  if (total === undefined) return null;
  return (
    <Row>
      {visited > 0 && (
        <IconButton
          large
          kind="outline"
          icon="restart"
          label="Start a new round"
          onPress={() => setAsking('restart')}
        />
      )}
      <Button large grow kind="outline" label="Skip" onPress={() => step('skipped')} />
      <Button
        large
        grow
        kind={close ? 'primary' : 'outline'}
        label="Visited, go to next"
        onPress={() => (close ? step('visited') : setAsking('from afar'))}
      />
      {asking === 'from afar' && (
        <ConfirmSheet
          title="You are not at this point"
          message="Count it as visited anyway?"
          confirmLabel="Count it"
          onConfirm={() => step('visited')}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'restart' && (
        <ConfirmSheet
          title="Start a new round?"
          message={`You have visited ${formatNumber(visited)} of this layer’s ${formatCount(total, 'point')}. All will count as unvisited again.`}
          confirmLabel="New round"
          onConfirm={() => stakeout.newRound(layerId)}
          onClose={() => setAsking(null)}
        />
      )}
    </Row>
  );
}

/** Steps through the target's layer. Other plans see the locked tool where it would have begun. */
export function StakeoutRound({ target, awayM }: { target: Target; awayM: number | null }) {
  const { locked, guard } = useProTool('stakeout');
  const close = awayM !== null && awayM <= STAKEOUT_M;
  if (!locked) return target.layerId ? <Steps layerId={target.layerId} close={close} /> : null;
  return (
    close && (
      <ListRow
        title="Stakeout"
        detail="A bull’s-eye for the last few steps"
        trailing={<ProBadge />}
        onPress={guard(() => {})}
      />
    )
  );
}
