const en = {};

const id: typeof en = {};

export const communities = { en, id };
