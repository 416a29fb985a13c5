import { createKnobs } from '../browser/knobs';

type Access = 'granted' | 'denied';

export const media = createKnobs('media', {
  camera: 'granted' as Access,
  gallery: 'granted' as Access,
});
