export { CatalogueItemScreen as default } from '@features/catalogue/CatalogueItemScreen';
