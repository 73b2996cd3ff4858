export const noticeScreens = {};
