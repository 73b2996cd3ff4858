export const authorityScreens = {};
