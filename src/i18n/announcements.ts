const en = {};

const id: typeof en = {};

export const announcements = { en, id };
