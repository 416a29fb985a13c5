export { GeofencesScreen as default } from '@features/geofences/GeofenceList';
