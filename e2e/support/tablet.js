export const TABLET_VIEWPORT = { width: 1024, height: 768 };

/** For `test.use` in a screenshot spec: captures the one variant `tablet`. */
export const TABLET_OPTIONS = {
  viewport: TABLET_VIEWPORT,
  variants: [{ name: 'tablet', colorScheme: 'light', viewport: TABLET_VIEWPORT }],
};
