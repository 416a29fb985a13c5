import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_PHOTOS, type Photo } from '@core/model/photo';
import { PhotoTiles, TILE_PT } from '@features/photos/PhotoTiles';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Icon } from '@ui/Icon';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius } from '@ui/tokens';
import { Touch } from '@ui/Touch';
import { useSubmit } from '@ui/useSubmit';

const SOURCES = [
  { label: 'Camera', icon: 'camera-outline', refusal: 'Backsight may not use the camera.' },
  { label: 'Gallery', icon: 'image-outline', refusal: 'Backsight may not open your photos.' },
] as const;
type Source = (typeof SOURCES)[number];

export function DraftPhotos({ photos }: { photos: readonly Photo[] }) {
  const { drafts, platform, notices } = useApp();
  const { surface, outline } = useColours();
  const [refused, setRefused] = useState<Source | null>(null);

  async function openCamera(): Promise<boolean> {
    const allowed = await platform.camera.requestAccess();
    if (allowed) router.push('/camera');
    return allowed;
  }
  const { submit, busy, error } = useSubmit(async (source: Source) => {
    const allowed = await (source.label === 'Camera' ? openCamera() : drafts.pickPhotos());
    setRefused(allowed ? null : source);
  });

  const count = photos.length > MAX_PHOTOS ? photos.length : `${photos.length} of ${MAX_PHOTOS}`;
  return (
    <Section spaced title={`Photos · ${count}`}>
      <PhotoTiles photos={photos} onRemove={({ id }) => drafts.removePhoto(id)}>
        {photos.length < MAX_PHOTOS &&
          SOURCES.map((source) => (
            <Touch
              key={source.label}
              disabled={busy}
              onPress={() => submit(source)}
              style={[styles.tile, { backgroundColor: surface, borderColor: outline }]}
            >
              <Icon name={source.icon} />
              <Text kind="captionStrong" maxFontSizeMultiplier={1.3}>
                {source.label}
              </Text>
            </Touch>
          ))}
      </PhotoTiles>
      {error ? <Banner tone="danger" text={error} /> : null}
      {refused && (
        <Banner
          icon="camera-off-outline"
          text={`${refused.refusal} You can still save without a photo.`}
          action={{
            label: 'Open settings',
            onPress: () => notices.attempt(platform.device.openSystemSettings),
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_PT,
    height: TILE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
