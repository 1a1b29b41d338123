/**
 * The model's copy of the server's data. The model is written from the product's rules and shares
 * no code with the server or the client. Rows have the wire fields, without timestamps, plus
 * `entity`; an event has `isPublishedOnce`, and a deleted block stays with `isDeleted`.
 */
export class ModelState {
  rowsById = new Map();

  get(id) {
    return this.rowsById.get(id);
  }

  set(row) {
    this.rowsById.set(row.id, row);
  }

  /** Returns the rows of `entity` whose fields equal `fields`. */
  list(entity, fields = {}) {
    const entries = Object.entries(fields);
    return [...this.rowsById.values()].filter(
      row => row.entity === entity && entries.every(([name, value]) => row[name] === value),
    );
  }

  deleteWhere(isDeleted) {
    this.rowsById.forEach((row, id) => isDeleted(row) && this.rowsById.delete(id));
  }

  findActiveMembership(userId, teamId) {
    return this.list('membership', { userId, teamId, status: 'active' })[0];
  }

  isManager(userId, teamId) {
    return this.findActiveMembership(userId, teamId)?.role === 'manager';
  }

  hasOtherManager({ id, teamId }) {
    const managers = this.list('membership', { teamId, status: 'active', role: 'manager' });
    return managers.some(manager => manager.id !== id);
  }

  isCurrentMember(membershipId) {
    return ['invited', 'active'].includes(this.get(membershipId)?.status);
  }

  /** Drops the row's references to members who have left, and to deleted events and blocks. */
  dropEndedReferences(row) {
    const filterMembers = ids => ids.filter(id => this.isCurrentMember(id));
    if (row.entity === 'scheduleItem' && row.assigneeIds.length > 0) {
      row.assigneeIds = filterMembers(row.assigneeIds);
      row.needsAssignee = row.assigneeIds.length === 0;
    } else if (row.entity === 'hotel') {
      row.memberIds = filterMembers(row.memberIds);
    } else if (row.entity === 'vehicle') {
      row.driverMembershipId = filterMembers([row.driverMembershipId])[0] ?? null;
      row.eventIds = row.eventIds.filter(id => this.get(id));
    } else if (row.entity === 'travelLeg' && row.ownerUserId) {
      row.eventId = this.get(row.eventId) ? row.eventId : null;
      const block = this.get(row.blockId);
      row.blockId = block && !block.isDeleted ? row.blockId : null;
    }
  }

  /** Applies the consequences of a deletion or of a membership's end to the other rows. */
  cascade() {
    this.deleteWhere(row => row.teamId && !this.get(row.teamId));
    this.deleteWhere(row => row.eventId && !row.ownerUserId && !this.get(row.eventId));
    this.deleteWhere(row => row.membershipId && !this.isCurrentMember(row.membershipId));
    this.rowsById.forEach(row => this.dropEndedReferences(row));
  }
}
