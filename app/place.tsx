export { PlaceScreen as default } from '@features/placing/PlaceScreen';
