export type OnlineMaps = object;
