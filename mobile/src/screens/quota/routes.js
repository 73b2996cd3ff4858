export const quotaScreens = {};
