/** Deselects `toggledIds` when all of them are selected, and otherwise selects them all. */
export function toggleIds(selectedIds, toggledIds) {
  const selection = new Set(selectedIds);
  const isAllSelected = toggledIds.every(id => selection.has(id));
  toggledIds.forEach(id => (isAllSelected ? selection.delete(id) : selection.add(id)));
  return [...selection];
}
