const en = {};

const id: typeof en = {};

export const stories = { en, id };
