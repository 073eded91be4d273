/** Each query must find the name beside it, in memory and on the server. */
export const MATCHING_NAMES = [
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['igdir', 'Iğdır'],
  ['ολυμποσ', 'Όλυμπος'],
  ['Орел', 'Орёл'],
  ['大地原点', '国家大地原点'],
  ['湖', '杭州西湖'],
  ['園', '黄山花园'],
  ['St. Wendel', 'Sankt Wendel'],
  ['saint malo', 'Saint-Malo'],
  ['sankt ives', 'St Ives'],
  ['Devil’s', "Devil's Dyke"],
  ['devils', "Devil's Punchbowl"],
  ['100%', '100% Wild'],
] as const;

/** Each query matches nothing exactly, and has a short word that is one typo away from the name. */
export const SHORT_TYPO_NAMES = [
  ['eml', 'Elm'],
  ['blue lke', 'Blue Lake'],
  ['ok copse', 'Oak Copse'],
] as const;

/** Pattern syntax of LIKE, regular expressions and tsquery, and quotes. */
export const SYNTAX_QUERIES = [
  '%',
  '_',
  '\\',
  '___',
  'l_d_z',
  '.*',
  'z:*',
  "'",
  '"}',
  '!(&|)',
  "zz'); --",
];
