export const tepScreens = {};

export const officerTepScreens = {};
