export { inflate } from './inflate';
export { decodeUnits, startScan } from './jpegRead';
export { encodeScan } from './jpegWrite';
export { decodeLzw } from './lzw';
export { coverage, halve, placeQuarter, warp } from './resample';
export { toPalette } from './palette';
export { accumulate, interleave, lookUp, narrow, unpackBits } from './samples';
