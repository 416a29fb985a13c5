export { GpsScreen as default } from '@features/gps/GpsScreen';
