export const hasOnScreenKeyboard = true;
