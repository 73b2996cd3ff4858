export const disposalScreens = {};
