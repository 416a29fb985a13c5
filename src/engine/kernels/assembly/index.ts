export { inflate } from './inflate';
export { encodeScan } from './jpeg';
export { decodeLzw } from './lzw';
export { coverage, halve, placeQuarter, warp } from './resample';
export { toPalette } from './palette';
export { accumulate, interleave, lookUp, narrow, unpackBits } from './samples';
