const TOUCH_INTERVAL_MS = 16;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Moves one finger from each of `startPoints` by `offset`, at a constant velocity. The events carry
 * explicit timestamps, so the velocity that the app measures does not depend on machine load.
 */
export async function dragFingers(page, startPoints, offset, stepCount = 8) {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const dispatchTouch = (type, step, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (startMs + step * TOUCH_INTERVAL_MS) / 1000,
      touchPoints: points.map(({ x, y }, id) => ({
        id,
        x: x + (offset.x * step) / stepCount,
        y: y + (offset.y * step) / stepCount,
      })),
    });

  await dispatchTouch('touchStart', 0, startPoints);
  for (let step = 1; step <= stepCount; step++) await dispatchTouch('touchMove', step, startPoints);
  await dispatchTouch('touchEnd', stepCount, []);
  await session.detach();
}
