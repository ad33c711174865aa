export const SavedTab = () => null;
