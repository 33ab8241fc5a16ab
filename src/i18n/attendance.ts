const en = {};

const id: typeof en = {};

export const attendance = { en, id };
