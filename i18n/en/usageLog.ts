export const usageLog = {};
