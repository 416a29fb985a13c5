import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { draftPhotos } from '@core/features/drafting';
import { MAX_PHOTOS } from '@core/model/photo';
import { useLivePosition } from '@features/gps/useLivePosition';
import { useFeature } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import type { Picture } from '@platform/media';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { goBack } from '@ui/goBack';
import { IconButton } from '@ui/IconButton';
import { Thumb } from '@ui/Thumb';
import { radius, schemes, space } from '@ui/tokens';
import { Touch } from '@ui/Touch';
import { useSubmit } from '@ui/useSubmit';

import { DarkStage } from './DarkStage';

const NO_CAMERA = 'The camera could not start. Close any other app that is using it.';

/** Each photo goes into the draft as it is taken. */
export function CameraScreen() {
  const { drafts, platform } = useApp();
  const draft = useStore(drafts, (state) => state.draft);
  const saved = useFeature(draft?.id);
  const photos = draft ? draftPhotos(draft, saved) : [];
  const [camera, setCamera] = useState<{ take?: () => Promise<Picture>; failure?: string }>({});
  const [torch, setTorch] = useState(false);
  useLivePosition({ ask: false });
  const {
    submit,
    busy,
    error = camera.failure,
  } = useSubmit(async () => {
    if (camera.take) await drafts.addTakenPhoto(await camera.take());
    platform.device.buzz();
  });

  const last = photos.at(-1);
  const footer = (
    <>
      <View style={styles.side}>{last && <Thumb uri={platform.files.uri(last.localPath)} />}</View>
      <Touch
        aria-label="Take photo"
        disabled={!camera.take || busy || photos.length >= MAX_PHOTOS}
        onPress={() => submit()}
        style={styles.shutter}
      >
        {busy && <ActivityIndicator aria-hidden color={schemes.light.accent} />}
      </Touch>
      <View style={[styles.side, styles.right]}>
        <Button large label="Done" disabled={busy} onPress={goBack} />
      </View>
    </>
  );

  return (
    <DarkStage
      title={`${photos.length} of ${MAX_PHOTOS} photos`}
      actions={
        <IconButton
          tone="onControl"
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={`Turn the torch ${torch ? 'off' : 'on'}`}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={footer}
      onClose={goBack}
    >
      <platform.camera.Viewfinder
        torch={torch}
        onReady={(take) => setCamera({ take })}
        onFailure={() => setCamera({ failure: NO_CAMERA })}
      />
      {error ? (
        <View style={styles.failure}>
          <Banner floating tone="danger" text={error} />
        </View>
      ) : null}
    </DarkStage>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  right: { alignItems: 'flex-end' },
  shutter: {
    width: 80,
    height: 80,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 6,
    borderColor: schemes.dark.outline,
    backgroundColor: schemes.light.surface,
  },
  failure: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.lg },
});
