export { TrackScreen as default } from '@features/tracks/TrackScreen';
