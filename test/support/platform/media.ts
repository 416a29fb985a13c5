export const testMedia = () => ({});
