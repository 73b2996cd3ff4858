export const effortScreens = {};
