export { TableScreen as default } from '@features/attributes/TableScreen';
