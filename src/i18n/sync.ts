const en = {};

const id: typeof en = {};

export const sync = { en, id };
