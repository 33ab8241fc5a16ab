const en = {};

const id: typeof en = {};

export const mail = { en, id };
