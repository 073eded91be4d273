import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { userIdParamsSchema } from '@ferngate/domain/schemas/common';
import { createFakeRouter, parseParams, requireMember } from '../context';
import { listBlockedMembers } from '../members';

export const blockRoutes = createFakeRouter();

blockRoutes.get('/blocks', (c) =>
  c.json({ items: listBlockedMembers(c.var.state, requireMember(c, 'member')), nextPage: null })
);

blockRoutes.put('/blocks/:userId', (c) => {
  const member = requireMember(c, 'contributor');
  const { userId } = parseParams(c, userIdParamsSchema);
  if (userId === member.id) throw createRuleError('userId', 'You can’t block yourself');
  if (!c.var.state.members.has(userId)) throw createNotFoundError('member');
  member.blockedUserIds.add(userId);
  return c.body(null, 204);
});

blockRoutes.delete('/blocks/:userId', (c) => {
  const member = requireMember(c, 'contributor');
  member.blockedUserIds.delete(parseParams(c, userIdParamsSchema).userId);
  return c.body(null, 204);
});
