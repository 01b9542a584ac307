/** Fixed colours of the shop's drawings, shared by the light and dark themes. */
export const BRASS = '#C9A24B';
export const ENAMEL = '#211C1A';
export const PAPER = '#FBF4E2';
export const RIBBON = '#54307A';
export const WALNUT = '#5B3A24';
export const DARK_WALNUT = '#3D2617';
