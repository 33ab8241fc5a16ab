// What this hides is not painted and takes no focus. It lies under the screen in sight.
export const OUT_OF_SIGHT = { contentVisibility: "hidden", zIndex: -1 };
