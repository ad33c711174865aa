export const useReminderSync = () => undefined;
