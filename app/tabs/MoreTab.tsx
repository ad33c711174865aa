export const MoreTab = () => null;
