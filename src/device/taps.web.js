/** A browser counts the clicks or taps that follow one another on one spot. */
export const isSecondTap = ({ detail }) => detail > 1;
