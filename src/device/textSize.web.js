// A browser's text size setting reaches only sizes given in rem.
export const textUnit = (size) => `${size / 16}rem`;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;
