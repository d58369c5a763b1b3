export const greenhouses = {};
