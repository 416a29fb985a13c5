import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Photo } from '@core/model/photo';
import { useApp } from '@features/shell/appContext';
import { Thumb } from '@ui/Thumb';
import { space } from '@ui/tokens';
import { Touch } from '@ui/Touch';

import { PhotoViewer } from './PhotoViewer';

/** Four of these fit across the narrowest phone. */
export const TILE_PT = 76;

interface Props {
  photos: readonly Photo[];
  onRemove?: (photo: Photo) => Promise<void>;
  /** Further tiles. */
  children?: ReactNode;
}

/** Thumbnails that open the viewer. */
export function PhotoTiles({ photos, onRemove, children }: Props) {
  const { files } = useApp().platform;
  const [viewed, setViewed] = useState<number | null>(null);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      {photos.map(({ id, localPath }, index) => (
        <Touch
          key={id}
          aria-label={`Photo ${index + 1}`}
          onPress={() => {
            Keyboard.dismiss();
            setViewed(index);
          }}
        >
          <Thumb uri={files.uri(localPath)} size={TILE_PT} />
        </Touch>
      ))}
      {children}
      {viewed !== null && (
        <PhotoViewer
          photos={photos}
          first={viewed}
          onRemove={onRemove}
          onClose={() => setViewed(null)}
        />
      )}
    </View>
  );
}
