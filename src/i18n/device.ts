const en = {};

const id: typeof en = {};

export const device = { en, id };
