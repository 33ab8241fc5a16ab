/** The navigator only covers a tab. This also keeps it from being painted or focused, and keeps its scroll position. */
export const OUT_OF_SIGHT = { contentVisibility: "hidden" };
