const en = {};

const id: typeof en = {};

export const media = { en, id };
