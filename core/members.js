/** The name under which an author shows. A deleted account has none. */
export const nameOfMember = (members, userId) =>
  members.find((member) => member.userId === userId)?.displayName ?? 'A former member';
