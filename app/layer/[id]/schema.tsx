export { SchemaScreen as default } from '@features/attributes/SchemaScreen';
