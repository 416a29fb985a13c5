import pLimit from 'p-limit';

import { draftPhotos } from '@core/features/drafting';
import type { LonLat } from '@core/geo/types';
import type { Draft } from '@core/model/draft';
import { MAX_PHOTOS } from '@core/model/photo';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Picture } from '@platform/media';
import type { Base } from '@state/base';
import type { Position } from '@state/position';

import type { DraftKeeper } from './draftKeeper';
import type { Features } from './features';
import { type Photos, requireRoomForPhoto } from './photos';

/** Adding photos to the draft and taking them out. Each is stored before it is shown. */
export function createDraftPhotos(
  {
    platform,
    position,
    features,
    photos,
  }: Base & Position & { features: Features; photos: Photos },
  { current, amend }: DraftKeeper,
  photoFiles: PhotoFiles,
) {
  const afterPhotos = pLimit(1);
  const photosOf = (draft: Draft) => draftPhotos(draft, features.get(draft.id));

  const add = (picture: Picture, at?: LonLat) =>
    photos.adopt(picture, at ? { lon: at[0], lat: at[1] } : {}, (photo) =>
      amend((draft) => {
        requireRoomForPhoto(photosOf(draft));
        return { addedPhotos: [...draft.addedPhotos, photo] };
      }),
    );

  /** One that fails does not stop the rest. */
  async function addEach(pictures: readonly Picture[]): Promise<void> {
    const failures: unknown[] = [];
    for (const picture of pictures) await add(picture).catch((error) => failures.push(error));
    if (failures.length) throw failures[0];
  }

  return {
    /** Runs an action once every photo on its way has arrived. */
    afterPhotos,
    recover: () => afterPhotos(async () => addEach(await platform.gallery.pickedWhileDead())),

    /** A photo from the camera is of where the user stands now. */
    addTakenPhoto(picture: Picture): Promise<void> {
      const { fix, stale } = position.getState();
      return afterPhotos(() => add(picture, stale ? undefined : fix?.at));
    },

    /** False if the gallery may not be opened. */
    pickPhotos: () =>
      afterPhotos(async (): Promise<boolean> => {
        const held = photosOf(current());
        requireRoomForPhoto(held);
        // Android may kill the app behind the picker.
        await amend(() => ({}));
        const picked = await platform.gallery.pick(MAX_PHOTOS - held.length);
        if (picked !== 'denied') await addEach(picked);
        return picked !== 'denied';
      }),

    /** A saved photo's file stays until the draft is saved. */
    async removePhoto(id: string): Promise<void> {
      const own = current().addedPhotos.filter((photo) => photo.id === id);
      await amend(({ addedPhotos, removedPhotoIds }) => ({
        addedPhotos: addedPhotos.filter((photo) => photo.id !== id),
        removedPhotoIds: [...removedPhotoIds, id],
      }));
      await photoFiles.remove(own);
    },
  };
}
