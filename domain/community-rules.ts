/** Shown for acceptance at the first sign-in, and on the site's /terms page. */
export const COMMUNITY_RULES = [
  'Add only real places that the public may visit, with ways in that are safe and lawful.',
  'Be kind. No abuse, hate, threats, sexual content, spam or advertising.',
  'Don’t share anyone’s personal details, or where rare wildlife nests or grows.',
  'Post only what is yours to share. Areas and entrances you add stay on the map for everyone.',
  'Moderators may hide what breaks these rules and suspend whoever posted it.',
] as const;
