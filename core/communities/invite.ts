export const INVITE_BYTES = 10;

export const invitePath = (code: string) => `/invite/${code}` as const;

const LINK = new RegExp(invitePath(`([0-9a-f]{${2 * INVITE_BYTES}})`), "i");

/** The code of an invite link anywhere in a pasted message. */
export const inviteCodeIn = (text: string): string | undefined =>
  LINK.exec(text)?.[1];
