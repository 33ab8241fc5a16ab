const en = {};

const id: typeof en = {};

export const cards = { en, id };
