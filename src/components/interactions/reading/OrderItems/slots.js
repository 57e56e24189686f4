/**
 * Returns `slotIds`, a choice id or null per slot, with `choiceId` moved to
 * `slotIndex`, or back to the tray if that is null. The slot's previous card
 * goes to where `choiceId` came from.
 */
export function moveToSlot(slotIds, choiceId, slotIndex) {
  const displacedId = slotIds[slotIndex] ?? null;
  return slotIds.map((id, index) => {
    if (index === slotIndex) {
      return choiceId;
    }
    return id === choiceId ? displacedId : id;
  });
}
