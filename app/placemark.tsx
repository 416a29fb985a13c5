export { PlacemarkScreen as default } from '@features/placemark/PlacemarkScreen';
