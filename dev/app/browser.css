/*
 * A phone keeps the layout of a covered screen, while the navigator in a browser gives it
 * `display: none`. FlashList would then measure every row as 0 high, load every page and lose its
 * scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * An export turns Tailwind's prefixed placeholder rule into `:placeholder-shown`, which gives an
 * empty field and its caret a grey of low contrast.
 */
[placeholder]:placeholder-shown {
  color: rgb(var(--foreground));
}
