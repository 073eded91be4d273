/** Each weight is a family of its own, because Android cannot select a weight of a loaded font. */
export const FONT_FAMILIES = {
  sans: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heading: 'Fraunces_600SemiBold',
} as const;

/** The width of a screen's content on a tablet, in points. */
export const CONTENT_MAX_WIDTH = 640;

/** The room kept between a focused field and the keyboard, for its error or hint, in points. */
export const FIELD_MESSAGE_HEIGHT = 48;
