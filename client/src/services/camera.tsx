export type Camera = object;

export const deviceCamera: Camera = {};
