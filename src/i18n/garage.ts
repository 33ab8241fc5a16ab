const en = {};

const id: typeof en = {};

export const garage = { en, id };
