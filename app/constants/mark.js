/** The chequered flag of the logo and the app icons, as SVG paths in a 40 by 40 box. */
export const FLAG_MARK = {
  transform: 'translate(-1.3 -0.3) rotate(12 20 20)',
  outline: 'M13 32V11h18v12H13',
  chequers: 'M13 11h6v6h-6zM25 11h6v6h-6zM19 17h6v6h-6z',
  strokeWidth: 2.2,
};
