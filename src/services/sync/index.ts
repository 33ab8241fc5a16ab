export const start = () => () => {};
