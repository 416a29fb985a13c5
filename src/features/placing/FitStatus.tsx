import { View } from 'react-native';

import type { fitPlacement } from '@core/georef/placement';
import type { ControlPoint, Placement } from '@core/model/placement';
import { formatNumber } from '@core/units/number';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Chip } from '@ui/Chips';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

interface Props {
  draft: Placement;
  outcome: ReturnType<typeof fitPlacement>;
  selected: ControlPoint | undefined;
}

const FIRST_STEPS = [
  ['Aim at a spot that you know', 'A junction, a bridge or a grid crossing serves well.'],
  ['Now a second spot', 'The further from the first, the better the fit.'],
];

const FITS = {
  similarity: ['Scaled and turned', 'A third point, off to one side, corrects stretch.'],
  affine: ['Scaled, turned and stretched', 'A fourth point shows how well they agree.'],
  perspective: ['Corrected for perspective', 'A fifth point shows how well they agree.'],
};

export const formatResidual = (metres: number): string =>
  `${formatNumber(metres, metres < 10 ? 1 : 0)} m`;

/** What the points so far achieve, and what to do next. */
export function FitStatus({ draft, outcome, selected }: Props) {
  const { placing, notices } = useApp();
  const format = useFormatCoordinate();
  let lines = selected ? [selected.origin, format(selected.at)] : FIRST_STEPS[draft.points.length];
  if (!lines && 'kind' in outcome) {
    const { kind, residualsM } = outcome;
    const worstM = Math.max(...(residualsM ?? []));
    lines = [...FITS[kind]];
    if (residualsM)
      lines[1] = `Point ${residualsM.indexOf(worstM) + 1} is furthest off, by ${formatResidual(worstM)}.`;
  }

  return (
    <Row>
      <View aria-live="polite" style={{ flex: 1 }}>
        {lines ? (
          <>
            <Text kind="strong" numberOfLines={2}>
              {lines[0]}
            </Text>
            <Text kind="small" tone="muted">
              {lines[1]}
            </Text>
          </>
        ) : (
          'problem' in outcome && <Banner tone="danger" text={outcome.problem} />
        )}
      </View>
      {draft.points.length >= 4 && !selected && (
        <Chip
          label="Tilted photo"
          on={draft.photograph}
          onPress={() => notices.attempt(() => placing.setPhotograph(!draft.photograph))}
        />
      )}
    </Row>
  );
}
