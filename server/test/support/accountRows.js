/** Creates an event with one row of each kind that can name `member`, and returns the event's id. */
export async function createEventFor({ teamId, manager }, member, eventFields) {
  const { membershipId } = member;
  const eventId = await manager.create('event', { teamId, ...eventFields });
  await manager.create('eventAssignment', { eventId, membershipId });
  await manager.create('session', { eventId });
  await manager.create('scheduleItem', { eventId, assigneeIds: [membershipId] });
  await manager.create('hotel', { eventId, memberIds: [membershipId] });
  await manager.create('travelLeg', { eventId, teamId, membershipId });
  await manager.create('vehicle', {
    teamId,
    driverMembershipId: membershipId,
    eventIds: [eventId],
  });
  return eventId;
}

/** Creates one row of each kind that belongs to `user` alone, with `note` as its private text. */
export async function createPersonalRows(user, note) {
  const blockId = await user.create('personalBlock', { reason: note });
  const eventId = await user.create('event', { teamId: null, name: note });
  await user.create('travelLeg', { blockId, eventId, note });
  for (const entity of ['session', 'scheduleItem', 'meal', 'hotel']) {
    await user.create(entity, { eventId, note });
  }
}
