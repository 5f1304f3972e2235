export type CloudService = object;
