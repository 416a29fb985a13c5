import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { type Photo, photoFormat } from '@core/model/photo';
import { formatMoment } from '@core/text/dates';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { OverScreen } from '@ui/OverScreen';
import { Text } from '@ui/Text';
import { useHardwareBack } from '@ui/useHardwareBack';

import { DarkStage } from './DarkStage';

const SWIPE_PT = 60;

interface Props {
  photos: readonly Photo[];
  first: number;
  onRemove?: (photo: Photo) => Promise<void>;
  onClose: () => void;
}

/** Full screen: pinch or double-tap to zoom, and swipe or use the arrows for the next. */
export function PhotoViewer({ photos, first, onRemove, onClose }: Props) {
  const { platform, notices } = useApp();
  const formatCoordinate = useFormatCoordinate();
  const [room, setRoom] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [index, setIndex] = useState(first);
  const [removing, setRemoving] = useState(false);
  const zoom = useRef<ResumableZoomRefType>(null);
  useHardwareBack(onClose);
  const photo = photos[index];
  if (!photo) return null;

  const { id, localPath, width, height, takenAt, lat, lon } = photo;
  const uri = platform.files.uri(localPath);
  const title = `Photo ${index + 1} of ${photos.length}`;
  const step = (by: number) => photos[index + by] && setIndex(index + by);
  const share = () =>
    platform.device.shareFile(uri, photoFormat(localPath) === 'png' ? 'image/png' : 'image/jpeg');
  const actions = (
    <>
      <IconButton
        tone="onControl"
        icon="export-variant"
        label="Share photo"
        onPress={() => notices.attempt(share)}
      />
      {onRemove && (
        <IconButton
          tone="onControl"
          icon="trash-can-outline"
          label="Remove photo"
          onPress={() => setRemoving(true)}
        />
      )}
    </>
  );
  const footer = (
    <>
      <IconButton
        large
        tone="onControl"
        icon="chevron-left"
        label="Previous photo"
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <Text kind="small" tone="onControl" style={{ flex: 1, textAlign: 'center' }}>
        {formatMoment(takenAt)}
        {lat !== undefined && lon !== undefined && `\n${formatCoordinate([lon, lat])}`}
      </Text>
      <IconButton
        large
        tone="onControl"
        icon="chevron-right"
        label="Next photo"
        disabled={index === photos.length - 1}
        onPress={() => step(1)}
      />
    </>
  );

  return (
    <OverScreen>
      <DarkStage title={title} actions={actions} footer={footer} onClose={onClose}>
        <View style={{ flex: 1 }} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
          <ResumableZoom
            key={id}
            extendGestures
            ref={zoom}
            maxScale={4}
            // The library's own swipe has to end within 175 ms, which a gloved hand does not manage.
            onPanEnd={({ translationX }) => {
              if (zoom.current?.getState().scale === 1 && Math.abs(translationX) > SWIPE_PT)
                step(-Math.sign(translationX));
            }}
          >
            <Image
              accessibilityLabel={title}
              source={{ uri }}
              allowDownscaling={false}
              draggable={false}
              style={fitContainer(width / height || 1, room)}
            />
          </ResumableZoom>
        </View>
      </DarkStage>
      {removing && (
        <ConfirmSheet
          danger
          title="Remove this photo?"
          message="A photo taken in Backsight is not in the phone’s gallery, so this may be its only copy."
          confirmLabel="Remove"
          onConfirm={() => onRemove?.(photo).then(onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </OverScreen>
  );
}
