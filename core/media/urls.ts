const PREFIX = "/media/";

export const mediaUrlOf = (id: string): string => PREFIX + id;
export const mediaIdOf = (url: string): string => url.slice(PREFIX.length);
