const en = {};

const id: typeof en = {};

export const approvals = { en, id };
