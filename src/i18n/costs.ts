const en = {};

const id: typeof en = {};

export const costs = { en, id };
