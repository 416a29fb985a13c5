export { SymbolSetsScreen as default } from '@features/symbols/SymbolSetsScreen';
