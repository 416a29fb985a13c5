export { encodeScan } from './jpeg';
export { decodeLzw } from './lzw';
export { coverage, halve, warp } from './resample';
