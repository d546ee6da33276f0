export const schedulePayloads = {};
