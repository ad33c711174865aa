export const SantaTab = () => null;
