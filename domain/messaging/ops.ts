export const messagingPayloads = {};
