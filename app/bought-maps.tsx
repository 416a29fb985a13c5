export { BoughtMapsScreen as default } from '@features/catalogue/BoughtMapsScreen';
