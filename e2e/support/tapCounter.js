/** Counts the clicks in every page of `context`. Typing with `fill` is not a tap. */
export async function createTapCounter(context) {
  let tapCount = 0;
  await context.exposeFunction('recordTap', () => {
    tapCount += 1;
  });
  await context.addInitScript(() => {
    globalThis.addEventListener('pointerdown', () => globalThis.recordTap(), { capture: true });
  });
  return {
    getCount: () => tapCount,
    resetCount: () => {
      tapCount = 0;
    },
  };
}
