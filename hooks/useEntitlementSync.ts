export const useEntitlementSync = () => undefined;
