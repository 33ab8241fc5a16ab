/** Under the community's name, in a link's page and then on the Sign-in screen that replaces it. */
export const LINK_HINTS = {
  en: {
    invite: "Sign in to join, or to open your membership.",
    claim: "Sign in to claim your membership.",
  },
  id: {
    invite: "Masuk untuk bergabung atau membuka keanggotaan Anda.",
    claim: "Masuk untuk mengaktifkan keanggotaan Anda.",
  },
};
