/** Screens draw their own. The navigators would still load theirs if it were only hidden. */
export const NO_HEADER = { headerShown: false, header: () => null };
