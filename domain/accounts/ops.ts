export const accountPayloads = {};
