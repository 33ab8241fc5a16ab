const en = {};

const id: typeof en = {};

export const roster = { en, id };
