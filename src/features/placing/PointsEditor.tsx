import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ShownPicture } from '@core/engine/pictureJobs';
import { fitPlacement, spotOf } from '@core/georef/placement';
import type { MapDoc } from '@core/model/mapDoc';
import type { Placement } from '@core/model/placement';
import { useApp } from '@features/shell/appContext';
import type { Match } from '@state/maps/placing';
import { useBottomBar } from '@ui/bottomBars';
import { Button } from '@ui/Button';
import { Chips } from '@ui/Chips';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { space } from '@ui/tokens';

import { FinishButtons } from './FinishButtons';
import { FitStatus, formatResidual } from './FitStatus';
import { GroundSheet } from './GroundSheet';
import { PointMark, UserMark } from './Marks';
import { PictureView, type Pin } from './PictureView';
import { usePictureCamera } from './usePictureCamera';

interface Props {
  map: MapDoc;
  draft: Placement;
  picture: ShownPicture & { path: string };
}

export function PointsEditor({ map, draft, picture }: Props) {
  const { placing, position, library, notices, platform } = useApp();
  const camera = usePictureCamera();
  const onLayout = useBottomBar();
  const here = useStore(position, ({ fix, stale }) => (stale ? undefined : fix?.at));
  const progress = useStore(library, (state) => state.progress[map.id]);
  const [selected, setSelected] = useState(-1);
  const [match, setMatch] = useState<Match | null>(null);
  const outcome = useMemo(() => fitPlacement(draft, picture), [draft, picture]);
  const fit = 'problem' in outcome ? null : outcome;
  const { points } = draft;
  const point = points[selected];

  const pins: Pin[] = points.map(({ spot }, index) => ({
    spot,
    mark: <PointMark number={index + 1} selected={index === selected} />,
  }));
  const userSpot = fit && here && spotOf(fit, picture, here);
  if (userSpot) pins.push({ spot: userSpot, mark: <UserMark /> });

  const options = points.map((_, value) => {
    const residualM = fit?.residualsM?.[value];
    return {
      value,
      label: `Point ${value + 1}${residualM === undefined ? '' : ` · ${formatResidual(residualM)}`}`,
    };
  });

  function select(index: number) {
    setSelected(index === selected ? -1 : index);
    if (index !== selected) camera.aimAt(points[index]!.spot);
  }

  async function change(action: () => Promise<void>) {
    if (await notices.attempt(action)) setSelected(-1);
  }

  return (
    <>
      <PictureView
        uri={platform.files.uri(picture.path)}
        picture={picture}
        camera={camera}
        pins={pins}
      />
      <View style={{ gap: space.sm, paddingBottom: space.lg }} onLayout={onLayout}>
        {!progress && <FitStatus draft={draft} outcome={outcome} selected={point} />}
        {!progress && points.length > 0 && (
          <Chips label="Points" options={options} value={selected} onChange={select} />
        )}
        {point ? (
          <Row>
            <IconButton
              large
              kind="outline"
              tone="danger"
              icon="trash-can-outline"
              label="Remove point"
              onPress={() => change(() => placing.removePoint(selected))}
            />
            <Button
              large
              grow
              kind="outline"
              label="New position"
              onPress={() => setMatch({ index: selected, spot: point.spot })}
            />
            <Button
              large
              grow
              label="Move here"
              onPress={() =>
                change(() => placing.setPoint(selected, { ...point, spot: camera.spot() }))
              }
            />
          </Row>
        ) : (
          <FinishButtons
            map={map}
            progress={progress}
            fitted={fit !== null}
            onAdd={() => setMatch({ index: points.length, spot: camera.spot() })}
          />
        )}
      </View>
      {match && (
        <GroundSheet
          match={match}
          onClose={() => {
            setMatch(null);
            setSelected(-1);
          }}
        />
      )}
    </>
  );
}
