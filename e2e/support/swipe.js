/** Drags from the center of `locator` by `distance` pixels, rightward if positive. */
export async function swipeElement(
  locator,
  distance,
  {isReleased = true} = {},
) {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, {steps: 10});
  if (isReleased) {
    await mouse.up();
  }
}
