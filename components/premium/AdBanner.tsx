export const AdBanner = () => null;
