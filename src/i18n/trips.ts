const en = {};

const id: typeof en = {};

export const trips = { en, id };
