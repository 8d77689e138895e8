/** Such a keyboard closes when its field loses the focus. With real keys, the focus should stay. */
export const hasOnScreenKeyboard = matchMedia('(pointer: coarse)').matches;
