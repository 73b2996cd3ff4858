export const peopleScreens = {};
