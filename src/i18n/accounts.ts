const en = {};

const id: typeof en = {};

export const accounts = { en, id };
