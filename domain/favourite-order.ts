/**
 * Moves the item with `areaId` to follow `after`, or to the front when `after` is null.
 * The order is unchanged when either is missing, since another device may have removed it.
 */
export function moveFavourite<Item extends { areaId: string }>(
  items: readonly Item[],
  areaId: string,
  after: string | null
): Item[] {
  const movedItem = items.find((item) => item.areaId === areaId);
  const otherItems = items.filter((item) => item !== movedItem);
  const neighbourIndex = otherItems.findIndex((item) => item.areaId === after);
  if (!movedItem || (after !== null && neighbourIndex === -1)) return [...items];

  otherItems.splice(neighbourIndex + 1, 0, movedItem);
  return otherItems;
}
