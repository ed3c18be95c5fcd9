export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function replaceAtIndex<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeAtIndex<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, otherIndex) => otherIndex !== index);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = removeAtIndex(items, fromIndex);
  reorderedItems.splice(Math.max(0, toIndex), 0, items[fromIndex]);
  return reorderedItems;
}
