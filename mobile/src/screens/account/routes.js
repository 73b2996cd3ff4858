export const signedOutAccountScreens = {};

export const accountScreens = {};
