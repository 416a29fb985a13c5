export const testOnlineMaps = () => ({});
